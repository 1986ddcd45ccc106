"""The overview of what a project has received."""
