"""Finds the templates and static files that each subject package brings."""

from pathlib import Path

from flask import Blueprint, Flask, url_for

PACKAGE_DIRECTORY = Path(__file__).parent.parent


def list_subject_directories() -> list[Path]:
    """Return the packages of `vereda` that have templates."""
    return sorted(path.parent for path in PACKAGE_DIRECTORY.glob("*/templates"))


def register_subject_assets(app: Flask) -> None:
    for directory in list_subject_directories():
        app.register_blueprint(
            Blueprint(
                f"{directory.name}_assets",
                f"vereda.{directory.name}",
                template_folder="templates",
                static_folder="static" if (directory / "static").is_dir() else None,
                static_url_path=f"/console/static/{directory.name}",
            )
        )


def get_asset_url(subject: str, filename: str) -> str:
    return url_for(f"{subject}_assets.static", filename=filename)
