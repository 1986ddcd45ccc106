"""Administrators' changes to received data."""
