"""The development server: `python -m dev`."""

import logging
import sys
from pathlib import Path

import click
from celery.contrib.testing.worker import start_worker
from flask_migrate import upgrade
from sqlalchemy.exc import OperationalError, ProgrammingError
from werkzeug.serving import make_server

from dev.application import create_dev_app
from dev.databases import create_database_if_missing, get_database_url
from dev.demo_data import load_demo_data
from vereda.exports.tasks import remove_expired_exports, resume_exports
from vereda.media.tasks import process_pending_media

INSTANCE_DIRECTORY = Path(__file__).parent.parent / "instance"


@click.command()
@click.option("--empty", "is_empty", is_flag=True, help="Create only the administrator's account.")
@click.option("--host", envvar="SERVER_HOST", default="127.0.0.1")
@click.option("--port", envvar="SERVER_PORT", default=5055)
@click.option("--preview-port", envvar="PREVIEW_PORT", default=8090)
@click.option("--data-directory", envvar="DEV_DATA_DIRECTORY", type=click.Path(path_type=Path))
def run_server(
    is_empty: bool, host: str, port: int, preview_port: int, data_directory: Path | None
) -> None:
    """Create and migrate the database at DATABASE_URL, load the demo data once, and serve."""
    database_url = get_database_url()
    try:
        create_database_if_missing(database_url)
    except (OperationalError, ProgrammingError) as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL ({cause}). Start it, or set DATABASE_URL.")

    data_directory = data_directory or INSTANCE_DIRECTORY / str(database_url.database)
    app = create_dev_app(database_url, data_directory, server_port=port, preview_port=preview_port)
    with app.app_context():
        upgrade()
        load_demo_data(is_admin_only=is_empty)

    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = make_server(host, port, app, threaded=True)
    with start_worker(app.extensions["celery"], perform_ping_check=False, loglevel="WARNING"):
        process_pending_media.delay()
        remove_expired_exports()
        resume_exports()
        click.echo(f"Server: http://localhost:{port}")
        server.serve_forever()


run_server()
