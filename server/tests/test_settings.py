import pytest
from pydantic import ValidationError

PREVIEW_ORIGIN = "http://localhost:8081"


def send_preflight(app, origin):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "authorization, x-parent-token",
    }
    return app.test_client().options("/sync/push", headers=headers)


@pytest.fixture
def cors_app(build_app):
    return build_app(CORS_ORIGINS=f"https://app.example.com, {PREVIEW_ORIGIN}")


def test_cross_origin_access_is_off_by_default(app):
    assert "Access-Control-Allow-Origin" not in send_preflight(app, PREVIEW_ORIGIN).headers


def test_allows_a_configured_origin_to_send_credentials(cors_app):
    headers = send_preflight(cors_app, PREVIEW_ORIGIN).headers

    assert headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN
    assert headers["Access-Control-Allow-Headers"] == "authorization, x-parent-token"


def test_does_not_allow_an_unlisted_origin(cors_app):
    headers = send_preflight(cors_app, f"{PREVIEW_ORIGIN}.example.com").headers

    assert "Access-Control-Allow-Origin" not in headers


def test_a_configured_origin_can_read_errors_and_retry_after(cors_app):
    response = cors_app.test_client().get("/sync/pull", headers={"Origin": PREVIEW_ORIGIN})

    assert response.status_code == 401
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


def test_accepts_the_postgres_url_scheme(build_app, database_url):
    app = build_app(DATABASE_URL=database_url.replace("postgresql://", "postgres://"))

    assert app.test_client().get("/health").status_code == 200


def test_refuses_another_database_without_printing_its_password(build_app):
    with pytest.raises(ValidationError, match="database_url") as error:
        build_app(DATABASE_URL="mysql://shop:s3cret@localhost/shop")

    assert "s3cret" not in str(error.value)
