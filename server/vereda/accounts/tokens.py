"""Phone sessions: a revocable refresh token bound to a PKCE challenge, and JWT access tokens."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from authlib.oauth2.rfc7636.challenge import CODE_VERIFIER_PATTERN, compare_s256_code_challenge
from flask import current_app
from sqlalchemy import bindparam, delete, func, select

from vereda.accounts.models import DeviceSession, User
from vereda.database import db

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=365)
JWT_ALGORITHM = "HS256"
JWT_AUDIENCE = "vereda-api"

SELECT_SESSION_USER_ID = select(DeviceSession.user_id).where(DeviceSession.id == bindparam("id"))


@dataclass(frozen=True)
class Tokens:
    access_token: str
    refresh_token: str
    user_id: UUID
    display_name: str
    expires_at: datetime


@dataclass(frozen=True)
class Credentials:
    session_id: UUID
    user_id: UUID


def start_session(user: User, code_challenge: str, user_agent: str) -> Tokens:
    """Return tokens for the deep link. Any app can read it, so the access token has expired."""
    refresh_token = secrets.token_urlsafe(32)
    session = DeviceSession(
        user=user,
        refresh_token_hash=hash_refresh_token(refresh_token),
        code_challenge=code_challenge,
        user_agent=user_agent,
    )
    db.session.add(session)
    db.session.commit()
    return issue_tokens(session, refresh_token, lifetime=-ACCESS_TOKEN_LIFETIME)


def refresh_session(refresh_token: str, code_verifier: str) -> Tokens | None:
    """Return a new access token with the same refresh token, or None if either is refused."""
    session = db.session.scalar(
        select(DeviceSession)
        .where(DeviceSession.refresh_token_hash == hash_refresh_token(refresh_token))
        .where(DeviceSession.last_used_at > func.now() - REFRESH_TOKEN_LIFETIME)
        .with_for_update()
    )
    if session is None or not matches_code_challenge(code_verifier, session.code_challenge):
        return None
    session.last_used_at = func.now()
    tokens = issue_tokens(session, refresh_token, lifetime=ACCESS_TOKEN_LIFETIME)
    db.session.commit()
    return tokens


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(DeviceSession).filter_by(id=session_id))
    db.session.commit()


def verify_access_token(access_token: str) -> Credentials | None:
    """Return None if the token is malformed or expired, or if its session was revoked."""
    try:
        claims = jwt.decode(
            access_token, load_signing_key(), [JWT_ALGORITHM], audience=JWT_AUDIENCE
        )
    except jwt.InvalidTokenError:
        return None
    session_id = UUID(claims["sid"])
    user_id = db.session.connection().scalar(SELECT_SESSION_USER_ID, {"id": session_id})
    return Credentials(session_id, user_id) if user_id else None


def issue_tokens(session: DeviceSession, refresh_token: str, lifetime: timedelta) -> Tokens:
    expires_at = datetime.now(UTC).replace(microsecond=0) + lifetime
    claims = {"sid": str(session.id), "aud": JWT_AUDIENCE, "exp": expires_at}
    return Tokens(
        access_token=jwt.encode(claims, load_signing_key(), JWT_ALGORITHM),
        refresh_token=refresh_token,
        user_id=session.user_id,
        display_name=session.user.display_name,
        expires_at=expires_at,
    )


def load_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(current_app.config["SECRET_KEY"], JWT_ALGORITHM)


def hash_refresh_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()


def matches_code_challenge(code_verifier: str, code_challenge: str) -> bool:
    is_well_formed = CODE_VERIFIER_PATTERN.fullmatch(code_verifier) is not None
    return is_well_formed and compare_s256_code_challenge(code_verifier, code_challenge)
