"""Export of occurrences as a Darwin Core Archive."""
