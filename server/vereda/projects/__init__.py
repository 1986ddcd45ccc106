"""Projects, memberships and use categories."""
