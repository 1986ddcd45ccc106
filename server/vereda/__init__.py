"""Vereda's server: the phone API and the web console."""

from vereda.factory import create_app

__all__ = ["create_app"]
