"""The per-client rate limit on workspace creation."""

from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert

from flipsign_server.database import db
from flipsign_server.errors import RateLimitError
from flipsign_server.models import CreationWindow

WINDOW_DURATION = timedelta(hours=1)


def get_client_network(client_address: str | None) -> str:
    """Return the rate limit's key. An IPv6 client controls a whole /64, so that is one client."""
    try:
        address = ip_address(client_address or "")
    except ValueError:  # A Unix socket has no peer address.
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return str(address)


def enforce_creation_limit(client_address: str | None, max_request_count: int) -> None:
    """Count this request, and raise a 429 if the client's window exceeds max_request_count."""
    db.session.execute(delete(CreationWindow).where(CreationWindow.expires_at <= func.now()))
    db.session.commit()

    request_count, expires_at, now = db.session.execute(
        insert(CreationWindow)
        .values(
            client_network=get_client_network(client_address),
            request_count=1,
            expires_at=func.now() + WINDOW_DURATION,
        )
        .on_conflict_do_update(
            index_elements=[CreationWindow.client_network],
            set_={"request_count": CreationWindow.request_count + 1},
        )
        .returning(CreationWindow.request_count, CreationWindow.expires_at, func.now())
    ).one()
    db.session.commit()

    if request_count > max_request_count:
        raise RateLimitError("Too many workspaces created from this address.", expires_at - now)
