from uuid import uuid4

from tests.console.access.table import PUBLIC, SIGN_IN, SIGNED_IN, VISITORS, Route
from vereda.accounts.passwords import create_reset_serializer


def create_reset_token(study):
    return {"token": create_reset_serializer().dumps(study.users["author"].get_id())}


ROUTES = [
    Route("console.show_home", "GET", SIGNED_IN),
    Route("entrance.sign_in", "GET", PUBLIC),
    Route("entrance.sign_in", "POST", PUBLIC),
    Route("entrance.sign_out", "POST", dict.fromkeys(VISITORS, SIGN_IN)),
    Route("entrance.request_password_reset", "GET", PUBLIC),
    Route("entrance.request_password_reset", "POST", PUBLIC),
    Route("entrance.reset_password", "GET", PUBLIC, create_reset_token),
    Route("entrance.reset_password", "POST", PUBLIC, create_reset_token),
    Route("account.show_account", "GET", SIGNED_IN),
    Route("account.update_profile", "POST", SIGNED_IN),
    Route("account.change_password", "POST", SIGNED_IN),
    Route("account.sign_out_phone", "POST", SIGNED_IN, lambda _: {"session_id": uuid4()}),
]
