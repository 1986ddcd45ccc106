"""Resumable uploads, stored media files and their derivatives."""
