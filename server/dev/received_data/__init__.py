"""Invented interviews, plant records and media, as if phones had sent them."""
