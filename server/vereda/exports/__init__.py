"""Exports of received data, built by Celery and kept in object storage until they expire."""
