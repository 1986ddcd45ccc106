import pytest

from tests.support.browser import is_signed_in, read_text
from tests.support.factories import PASSWORD
from tests.support.phone import create_phone
from vereda.accounts.phones import list_phones
from vereda.accounts.service import authenticate_user

NEW_PASSWORD = "a brand new password"


def change_password(browser, current_password):
    passwords = {"current_password": current_password, "new_password": NEW_PASSWORD}
    return browser.post("/console/account/password", data=passwords)


def test_saving_the_profile_confirms_it_in_the_new_language(browser):
    profile = {"display_name": "Rosa", "language": "es"}

    response = browser.post("/console/account/profile", data=profile, follow_redirects=True)

    assert "Tu cuenta Se guardó tu perfil." in read_text(response)


@pytest.mark.parametrize("name", [" ", "x" * 121])
def test_saving_the_profile_refuses_a_blank_or_long_name(browser, admin, name):
    browser.post("/console/account/profile", data={"display_name": name, "language": "en"})

    assert admin.display_name == "Rosa Huamán"


def test_changing_the_password_keeps_this_browser_signed_in(browser, admin):
    change_password(browser, PASSWORD)

    assert authenticate_user(admin.email, NEW_PASSWORD) == admin
    assert is_signed_in(browser)


def test_changing_the_password_needs_the_current_one(browser, admin):
    change_password(browser, "another password")

    assert authenticate_user(admin.email, PASSWORD) == admin


def test_signing_out_an_own_phone_revokes_its_token(app, browser, admin):
    phone = create_phone(app, admin)

    browser.post(f"/console/account/phones/{list_phones(admin.id)[0].id}/sign-out")

    assert phone.get("/projects").status_code == 401


def test_signing_out_another_account_s_phone_has_no_effect(app, browser, researcher):
    phone = create_phone(app, researcher)

    browser.post(f"/console/account/phones/{list_phones(researcher.id)[0].id}/sign-out")

    assert phone.get("/projects").status_code == 200
