"""Size and depth checks on request bodies."""

from typing import Any

from flask import request
from flask.json.provider import DefaultJSONProvider
from werkzeug.exceptions import RequestEntityTooLarge

from flipsign_server.limits import MAX_REQUEST_BYTES

# A body that declares more than this is refused without being read.
MAX_BUFFERED_BYTES = 2 * MAX_REQUEST_BYTES


def buffer_request_body() -> None:
    """Read the body before any response is sent, and raise a 413 if it is too large.

    Responding while the client is still sending resets the connection. The client would
    then see a network error and retry, instead of handling the 401 or 413.
    """
    if len(request.get_data()) > MAX_REQUEST_BYTES:
        raise RequestEntityTooLarge


class DepthCheckedJSONProvider(DefaultJSONProvider):
    """Reports excessive nesting as a ValueError, which Flask turns into a 400."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON is nested too deeply") from error
