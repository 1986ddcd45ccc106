"""Ethnobotanical indices: their computation, pages, downloads and command."""
