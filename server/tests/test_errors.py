import pytest


@pytest.mark.parametrize(
    ("path", "body", "expected_field"),
    [
        ("/sync/push", [], "body"),
        ("/sync/push", {"lastAcknowledgedAt": None}, "records"),
        ("/sync/push", {"records": {}, "lastAcknowledgedAt": None}, "records"),
        ("/sync/push", {"records": []}, "lastAcknowledgedAt"),
        ("/sync/push", {"records": [], "lastAcknowledgedAt": "today"}, "lastAcknowledgedAt"),
        ("/parent-tokens", {"pin": 1234}, "pin"),
        ("/parent-tokens", {"pin": "12345"}, "pin"),
    ],
)
def test_an_invalid_body_gets_a_422_that_names_the_field(parent, path, body, expected_field):
    response = parent.send_request("POST", path, json=body)

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == [expected_field]
    assert response.json["message"].startswith(f"{expected_field}: ")


@pytest.mark.parametrize(
    "since", ["", "yesterday", "2026-03-02T08:00:00+00:00", "2026-13-02T08:00:00Z", "%00"]
)
def test_an_invalid_cursor_gets_a_422(child, since):
    response = child.send_request("GET", f"/sync/pull?since={since}")

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == ["since"]


@pytest.mark.parametrize(
    "body",
    [b"", b'{"records": [', b'"\xff"', b"[" * 100_000, b"1" * 5000],
    ids=["empty", "truncated", "invalid UTF-8", "deeply nested", "oversized integer"],
)
def test_malformed_json_gets_a_400(parent, body):
    response = parent.send_request("POST", "/sync/push", data=body)

    assert response.status_code == 400
    assert response.json == {"message": "body: not valid JSON.", "fieldErrors": {}}


@pytest.mark.parametrize(
    ("path", "expected_message"), [("/unknown", "Not Found"), ("/sync/push", "Method Not Allowed")]
)
def test_routing_errors_use_the_same_json_shape(child, path, expected_message):
    response = child.send_request("GET", path)

    assert response.json == {"message": expected_message, "fieldErrors": {}}
