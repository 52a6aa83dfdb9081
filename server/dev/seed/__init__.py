from flask import Flask


def seed_database(app: Flask) -> None:
    pass
