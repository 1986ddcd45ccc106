"""Conversion of an XLSForm workbook to a form definition, with a report of differences."""
