"""Editing of the use categories of a project."""
