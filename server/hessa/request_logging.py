"""One log line for each request. It names the route template: a path can hold a calendar token."""

import logging
import time
from uuid import uuid4

from flask import Flask, Response, g, request

from hessa.logs import request_id

logger = logging.getLogger(__name__)


def start_request() -> None:
    request_id.set(uuid4().hex)
    g.request_start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    response.headers["X-Request-Id"] = request_id.get() or ""
    logger.info(
        "Request",
        extra={
            "method": request.method,
            "route": request.url_rule and request.url_rule.rule,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
            "client_address": request.remote_addr,
        },
    )
    return response


def register_request_logging(app: Flask) -> None:
    """Call this before any other hook is registered, so that it runs first and last."""
    app.before_request(start_request)
    app.after_request(log_request)
