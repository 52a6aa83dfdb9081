"""Multipart uploads of one `file`, each with its own size limit."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from apiflask.fields import UploadFile
from flask import request

from hessa.schemas import RequestModel

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

MULTIPART_OVERHEAD_BYTES = 4_096


class FileUploadRequest(RequestModel):
    file: UploadFile


def limit_upload_size(
    max_bytes: int,
) -> Callable[[Callable[Parameters, ResultT]], Callable[Parameters, ResultT]]:
    """Replace the JSON body limit for one route. Apply it above the route's input decorator."""

    def decorate_view(view: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
        @wraps(view)
        def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
            request.max_content_length = max_bytes + MULTIPART_OVERHEAD_BYTES
            return view(*args, **kwargs)

        return call_view

    return decorate_view
