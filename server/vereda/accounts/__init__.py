"""Users, passwords and phone sessions."""
