"""The species list of a project, and the links from plant records to it."""
