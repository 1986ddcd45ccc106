"""Development entry point and the fakes that it passes to `create_app`."""
