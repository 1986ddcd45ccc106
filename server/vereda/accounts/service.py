"""Accounts and passwords. Callers commit."""

import unicodedata
from functools import cache
from secrets import token_hex

from argon2 import PasswordHasher
from argon2.exceptions import VerificationError
from marshmallow import ValidationError
from marshmallow.validate import Email
from sqlalchemy import select

from vereda.accounts.models import User
from vereda.database import db
from vereda.text import sanitize_text

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 1_000

password_hasher = PasswordHasher()


def normalize_email(email: str) -> str:
    return sanitize_text(email).strip().lower()


def is_valid_email(email: str) -> bool:
    """Check the syntax only, so that a team's private domain such as `.local` is accepted."""
    try:
        Email()(email)
    except ValidationError:
        return False
    return True


def normalize_password(password: str) -> str:
    """Keyboards differ in how they compose accented letters."""
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    return password_hasher.hash(normalize_password(password))


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=normalize_email(email)))


def create_user(email: str, display_name: str, password: str, language: str | None = None) -> User:
    user = User(
        email=normalize_email(email),
        display_name=sanitize_text(display_name).strip(),
        password_hash=hash_password(password),
        language=language,
    )
    db.session.add(user)
    db.session.flush()
    return user


def authenticate_user(email: str, password: str) -> User | None:
    """Return the user with these credentials. An unknown email takes as long as a known one."""
    user = find_user(email)
    password_hash = user.password_hash if user else get_random_password_hash()
    try:
        password_hasher.verify(password_hash, normalize_password(password))
    except VerificationError:
        return None
    return user


@cache
def get_random_password_hash() -> str:
    return hash_password(token_hex())
