from functools import partial

import pytest
from rest_framework.test import APIClient

from tests.clients import UserClient, run_concurrently
from tests.factories import UserFactory
from wrenchline.accounts.tests.sessions import sign_in


def test_users_are_listed_by_name(admin_client, planner, technician):
    users = admin_client.get("/users").json()["results"]

    assert [user["displayName"] for user in users] == ["Alex Reed", "Morgan Diaz", "Sam Okafor"]


@pytest.mark.parametrize(
    ("role", "expected_emails"),
    [
        ("admin", ["jo@example.com", "viewer@example.com"]),
        ("planner", [None, "viewer@example.com"]),
        ("technician", [None, "viewer@example.com"]),
    ],
)
def test_only_admins_list_addresses_of_colleagues(organisation, role, expected_emails):
    UserFactory(organisation=organisation, email="jo@example.com", display_name="Jo")
    viewer = UserFactory(
        organisation=organisation, email="viewer@example.com", display_name="Viewer", role=role
    )

    users = UserClient(viewer).get("/users").json()["results"]

    assert [user["email"] for user in users] == expected_emails


def test_single_colleague_is_redacted(technician_client, planner):
    assert technician_client.get(f"/users/{planner.id}").json()["email"] is None


def test_admin_can_rename_a_user(admin_client, technician):
    user = admin_client.patch(f"/users/{technician.id}", {"displayName": "Alex R."}).json()

    assert user["displayName"] == "Alex R."


def test_only_name_and_role_are_writable(organisation, admin_client):
    user_id = UserFactory(organisation=organisation, email="jo@example.com").id
    body = {"email": "new@example.com", "active": False, "menuConfig": [{"id": "reports"}]}

    user = admin_client.patch(f"/users/{user_id}", body).json()

    assert (user["email"], user["active"], user["menuConfig"]) == ("jo@example.com", True, [])


def test_role_change_applies_to_the_next_request(admin_client, planner):
    headers = {"Authorization": f"Bearer {sign_in(planner.email).json()['access']}"}

    admin_client.patch(f"/users/{planner.id}", {"role": "technician"})

    assert APIClient().post("/objects", headers=headers).status_code == 403


def test_last_admin_cannot_be_demoted(admin, admin_client):
    response = admin_client.patch(f"/users/{admin.id}", {"role": "planner"})

    assert (response.status_code, response.json()["code"]) == (422, "last_admin")


def test_last_admin_can_be_saved_with_an_unchanged_role(admin, admin_client):
    assert admin_client.patch(f"/users/{admin.id}", {"role": "admin"}).status_code == 200


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [({}, 200), ({"active": False}, 422), ({"invitation_pending": True}, 422)],
)
def test_only_an_admin_who_can_sign_in_counts(admin, admin_client, state, expected_status):
    UserFactory(organisation=admin.organisation, role="admin", **state)

    response = admin_client.patch(f"/users/{admin.id}", {"role": "planner"})

    assert response.status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_two_admins_cannot_both_step_down(organisation):
    requests = [
        partial(UserClient(admin).patch, f"/users/{admin.id}", {"role": "planner"})
        for admin in UserFactory.create_batch(2, organisation=organisation, role="admin")
    ]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [200, 422]
