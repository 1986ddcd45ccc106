from dev.demo_data import load_demo_data, read_json
from tests.support.factories import count_rows, create_user
from tests.support.phone import create_phone
from vereda.accounts.models import User
from vereda.accounts.service import authenticate_user
from vereda.projects.models import Project


def test_demo_researcher_downloads_the_forms_of_the_first_project(app):
    account = next(item for item in read_json("accounts.json") if item["role"] == "researcher")
    expected_project = read_json("demo/projects.json")[0]

    load_demo_data(is_admin_only=False)

    phone = create_phone(app, authenticate_user(account["email"], account["password"]))
    project_id = phone.get("/projects").json[0]["id"]
    assert phone.get(f"/projects/{project_id}/forms").json == expected_project["forms"]


def test_empty_start_creates_only_the_administrator(app):
    load_demo_data(is_admin_only=True)

    assert (count_rows(User), count_rows(Project)) == (1, 0)


def test_database_with_an_account_is_left_unchanged(app):
    create_user()

    load_demo_data(is_admin_only=False)

    assert (count_rows(User), count_rows(Project)) == (1, 0)
