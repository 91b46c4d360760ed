import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev_tools.write_openapi import OPENAPI_PATH, render_openapi
from tests.api_client import ApiClient
from tests.factories import build_completion_record, build_pin, build_session

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def unlimited_app(build_app):
    return build_app(WORKSPACE_CREATIONS_PER_HOUR="1000000")


def test_openapi_json_is_up_to_date():
    assert OPENAPI_PATH.read_text() == render_openapi(), "Run: python -m dev_tools.write_openapi"


@schema.parametrize()
@settings(max_examples=50, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_requests_get_documented_responses(case, unlimited_app):
    # Each request gets its own workspace, because it may delete or lock it.
    parent = ApiClient.create_workspace(unlimited_app)
    parent.push(build_pin(), build_session(), build_completion_record())

    # Schemathesis's WSGI transport does not decompress responses.
    headers = parent.headers | {"Accept-Encoding": "identity"}

    case.call_and_validate(app=unlimited_app, headers=headers, checks=CHECKS)
