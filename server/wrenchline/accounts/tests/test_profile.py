import pytest

from tests.clients import UserClient
from tests.factories import PASSWORD, UserFactory
from wrenchline.accounts.tests.codes import NEW_PASSWORD, confirm_code, request_reset_code
from wrenchline.accounts.tests.sessions import get_profile, refresh_session, sign_in

PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
MENU = [{"id": "myWork", "hidden": False}, {"id": "reports", "hidden": True}]


def test_user_can_change_own_name(technician_client):
    user = technician_client.patch("/me", {"displayName": "Alex R."}).json()

    assert user["displayName"] == "Alex R."


def test_user_cannot_change_own_role(technician_client):
    assert technician_client.patch("/me", {"role": "admin"}).json()["role"] == "technician"


def test_admin_without_organisation_can_change_own_name(db):
    client = UserClient(UserFactory(organisation=None, role="admin"))

    assert client.patch("/me", {"displayName": "Taylor"}).json()["displayName"] == "Taylor"


def test_menu_follows_the_user_to_another_phone(technician_client):
    cursor = technician_client.get("/sync/changes").json()["cursor"]

    technician_client.patch("/me", {"menuConfig": MENU})

    [user] = technician_client.get("/sync/changes", {"cursor": cursor}).json()["records"]["users"]
    assert user["menuConfig"] == MENU


def test_empty_menu_replaces_the_stored_one(db):
    client = UserClient(UserFactory(menu_config=MENU))

    assert client.patch("/me", {"menuConfig": []}).json()["menuConfig"] == []


@pytest.mark.parametrize(("entry_count", "expected_status"), [(50, 200), (51, 422)])
def test_menu_has_at_most_50_entries(technician_client, entry_count, expected_status):
    menu = [{"id": f"entry{index}"} for index in range(entry_count)]

    assert technician_client.patch("/me", {"menuConfig": menu}).status_code == expected_status


@pytest.mark.parametrize(
    "menu", [None, {}, ["reports"], [{"hidden": True}], [{"id": "a\x00"}], [MENU[0], MENU[0]]]
)
def test_malformed_menu_is_refused(technician_client, menu):
    assert technician_client.patch("/me", {"menuConfig": menu}).status_code == 422


def test_password_change_returns_a_working_session(technician_client):
    session = technician_client.post("/me/password", PASSWORD_CHANGE).json()

    assert get_profile(session["access"]).status_code == 200


def test_changed_password_signs_in(technician, technician_client):
    technician_client.post("/me/password", PASSWORD_CHANGE)

    assert sign_in(technician.email, NEW_PASSWORD).status_code == 200


def test_password_change_ends_earlier_sessions(technician, technician_client):
    session = sign_in(technician.email).json()

    technician_client.post("/me/password", PASSWORD_CHANGE)

    assert get_profile(session["access"]).status_code == 401
    assert refresh_session(session["refresh"]).status_code == 401


def test_password_change_revokes_a_reset_code(technician, technician_client):
    code = request_reset_code(technician)

    technician_client.post("/me/password", PASSWORD_CHANGE)

    assert confirm_code(technician.email, code).status_code == 422


def test_wrong_current_password_is_a_field_error(technician_client):
    response = technician_client.post("/me/password", {**PASSWORD_CHANGE, "currentPassword": "x"})

    assert response.status_code == 422
    assert response.json()["fields"] == {"currentPassword": ["This is not your current password."]}


def test_guesses_at_the_current_password_are_throttled(technician_client):
    for _ in range(10):
        technician_client.post("/me/password", {**PASSWORD_CHANGE, "currentPassword": "x"})

    assert technician_client.post("/me/password", PASSWORD_CHANGE).status_code == 429


@pytest.mark.parametrize("password", ["x7$kq", "password", "83920174655", "alex reed", "x" * 257])
def test_new_password_must_pass_the_validators(technician_client, password):
    response = technician_client.post("/me/password", {**PASSWORD_CHANGE, "newPassword": password})

    assert list(response.json()["fields"]) == ["newPassword"]
