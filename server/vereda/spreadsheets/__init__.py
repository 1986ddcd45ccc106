"""Reading of uploaded spreadsheets, and writing of tables as CSV and XLSX."""
