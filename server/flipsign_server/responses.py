"""Post-processing that applies to every response."""

from flask import Response, request
from isal import igzip

MIN_COMPRESSED_BYTES = 500


def disable_caching(response: Response) -> Response:
    """Keep credentials and the PIN hash out of proxy caches and the device's HTTP cache."""
    response.headers["Cache-Control"] = "no-store"
    return response


def compress_response(response: Response) -> Response:
    """Gzip with ISA-L, because with zlib compression is the largest cost of a full page."""
    content = response.get_data()
    if len(content) >= MIN_COMPRESSED_BYTES and request.accept_encodings["gzip"]:
        response.set_data(igzip.compress(content))
        response.content_encoding = "gzip"
    return response
