"""What the routes of the phone API share."""
