"""JSON logs that hold no login code, token or phone.

The gunicorn master imports this module before gevent patches a worker, so it must not import Flask.
"""

import copy
import json
import logging
import logging.config
import traceback
from contextvars import ContextVar
from pathlib import Path

from pythonjsonlogger.json import JsonFormatter

CONFIG_PATH = Path(__file__).with_name("logging.json")
# Other errors may quote input: a database error names the values of the row, for example.
ERRORS_WITH_SAFE_MESSAGES = (OSError, ImportError)
MALFORMED_REQUEST_MESSAGE = "Invalid request"

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


def describe_exception(error: BaseException) -> dict[str, object]:
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "message": str(error) if isinstance(error, ERRORS_WITH_SAFE_MESSAGES) else None,
        "stack": "".join(traceback.format_tb(error.__traceback__)),
        "cause": error.__cause__ and describe_exception(error.__cause__),
    }


class RedactingFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__(
            "%(levelname)s %(name)s %(process)d %(message)s",
            rename_fields={"levelname": "level", "name": "logger"},
            timestamp=True,
        )

    def format(self, record: logging.LogRecord) -> str:
        record = copy.copy(record)
        record.request_id = request_id.get()
        if record.exc_info and (error := record.exc_info[1]):
            record.exception = describe_exception(error)
            # gunicorn passes the URL as an argument. Celery passes the error, and again as `data`.
            record.args = record.exc_info = record.exc_text = None
            record.task = vars(record).pop("data", {}).get("name")
        elif str(record.msg).startswith(MALFORMED_REQUEST_MESSAGE):
            # The rest of this gunicorn warning quotes the request line.
            record.msg = MALFORMED_REQUEST_MESSAGE
        return super().format(record)


def configure_logging() -> None:
    logging.config.dictConfig(json.loads(CONFIG_PATH.read_text()))
