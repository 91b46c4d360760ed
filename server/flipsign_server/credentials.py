"""Generation and hashing of sync keys and parent tokens."""

import hashlib
import secrets

from flipsign_server.database import db
from flipsign_server.models import ParentToken

CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
SYNC_KEY_LENGTH = 20


def generate_sync_key() -> str:
    return "".join(secrets.choice(CROCKFORD_ALPHABET) for _ in range(SYNC_KEY_LENGTH))


def hash_credential(credential: str) -> bytes:
    """Hash a key or token. Both have at least 100 random bits, so neither needs a slow hash."""
    return hashlib.sha256(credential.encode()).digest()


def add_parent_token(workspace_id: int) -> str:
    """Add a new token's hash to the session and return the token. The caller commits."""
    token = secrets.token_urlsafe(32)
    db.session.add(ParentToken(token_hash=hash_credential(token), workspace_id=workspace_id))
    return token
