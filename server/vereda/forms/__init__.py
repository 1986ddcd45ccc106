"""Form definitions, the form designer and XLSForm import."""
