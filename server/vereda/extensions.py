"""Flask extensions, bound to the application by `create_app`."""

from pathlib import Path

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

limiter = Limiter(get_remote_address)
mail = Mail()
migrate = Migrate(directory=str(MIGRATIONS_DIRECTORY))
