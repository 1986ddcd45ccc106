from marshmallow import fields
from marshmallow.validate import Length, Regexp

from vereda.api.fields import Text
from vereda.api.schemas import ApiSchema

MAX_TOKEN_LENGTH = 1_000


class SignInQuerySchema(ApiSchema):
    state = fields.String(required=True, validate=Length(1, MAX_TOKEN_LENGTH))
    code_challenge = fields.String(
        required=True,
        validate=Regexp(r"^[A-Za-z0-9_-]{43}$"),
        metadata={"description": "The S256 challenge of RFC 7636"},
    )
    redirect_uri = fields.String(required=True)
    language = fields.String()


class RefreshRequestSchema(ApiSchema):
    refresh_token = Text(MAX_TOKEN_LENGTH, required=True)
    code_verifier = Text(MAX_TOKEN_LENGTH, required=True)


class TokensSchema(ApiSchema):
    access_token = fields.String(required=True)
    refresh_token = fields.String(required=True)
    user_id = fields.UUID(required=True)
    display_name = fields.String(required=True)
    expires_at = fields.AwareDateTime(required=True)
