"""The JSON error shape and the handlers that produce it."""

import math
from datetime import timedelta

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, make_response
from sqlalchemy import exc
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge

from flipsign_server.limits import MAX_REQUEST_BYTES

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "message": {"type": "string"},
        "fieldErrors": {
            "description": "Messages by field name. Empty unless the status is 422.",
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
    "required": ["message", "fieldErrors"],
}


class RateLimitError(HTTPError):
    def __init__(self, message: str, retry_delay: timedelta) -> None:
        retry_after = str(math.ceil(retry_delay.total_seconds()))
        super().__init__(429, message, headers={"Retry-After": retry_after})


def format_error(error: HTTPError) -> Response:
    # APIFlask groups validation errors by location ("json" or "query") and reports an error in
    # the document as a whole under the name "_schema".
    field_errors = {
        "body" if field == "_schema" else field: messages
        for errors_by_field in error.detail.values()
        for field, messages in errors_by_field.items()
    }
    summary = "; ".join(f"{field}: {messages[0]}" for field, messages in field_errors.items())
    body = {"message": summary or error.message, "fieldErrors": field_errors}
    return make_response(body, error.status_code, error.headers)


def handle_malformed_body(_error: BadRequest) -> Response:
    return format_error(HTTPError(400, "body: not valid JSON."))


def handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    return format_error(HTTPError(413, f"body: larger than {MAX_REQUEST_BYTES} bytes."))


def handle_database_outage(error: Exception) -> Response:
    current_app.logger.error("Database unavailable: %s", error)
    return format_error(HTTPError(503, "The database is unavailable."))


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(format_error)
    app.register_error_handler(BadRequest, handle_malformed_body)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    for error_class in (exc.OperationalError, exc.InterfaceError, exc.TimeoutError):
        app.register_error_handler(error_class, handle_database_outage)
