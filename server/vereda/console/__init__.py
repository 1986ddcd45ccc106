"""What every web page shares: layout, access checks, translations and security."""
