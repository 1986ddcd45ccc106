"""The grouping of interviews into informants."""
