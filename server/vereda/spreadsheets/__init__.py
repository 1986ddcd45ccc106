"""Reading of uploaded spreadsheets as rows of text."""
