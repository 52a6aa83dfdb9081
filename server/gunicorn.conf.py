"""gunicorn loads this file from the working directory."""

from psycogreen.gevent import patch_psycopg

worker_class = "gevent"
# Every open socket counts as a connection.
worker_connections = 4096


def post_fork(_server: object, _worker: object) -> None:
    # Without a wait callback, a query blocks every other request of its worker.
    patch_psycopg()
