from vereda.accounts.schemas import RefreshRequestSchema, TokensSchema
from vereda.accounts.tokens import Tokens, refresh_session, revoke_session
from vereda.api.authentication import authenticate_request, get_credentials
from vereda.api.blueprint import ApiBlueprint
from vereda.api.errors import ApiError

blueprint = ApiBlueprint("sessions", description="Phone sessions", is_public=True)


@blueprint.post("/auth/refresh")
@blueprint.doc(security=[])
@blueprint.arguments(RefreshRequestSchema(), as_kwargs=True)
@blueprint.response(200, TokensSchema)
@blueprint.errors("refresh_refused")
def refresh_access_token(refresh_token: str, code_verifier: str) -> Tokens:
    """Issue an access token

    The refresh token does not rotate, and is valid for a year from its last use.
    """
    tokens = refresh_session(refresh_token, code_verifier)
    if tokens is None:
        raise ApiError("refresh_refused")
    return tokens


@blueprint.post("/auth/sign-out")
@blueprint.response(204)
@blueprint.errors("unauthorized")
def sign_out() -> None:
    """Revoke the session's refresh and access tokens"""
    authenticate_request()
    revoke_session(get_credentials().session_id)
