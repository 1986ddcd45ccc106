"""Plant records."""
