"""Deletion of received data, and the tombstones that make it permanent."""
