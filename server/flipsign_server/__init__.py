"""Sync server for the Flipsign app."""

from flipsign_server.app import create_app

__all__ = ["create_app"]
