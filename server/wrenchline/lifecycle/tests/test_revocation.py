import pytest

from tests.factories import OrderFactory
from wrenchline.accounts.tests.codes import confirm_code, receive_code

EMAIL = "jo@example.com"
INVITATION = {"email": EMAIL, "role": "technician"}


@pytest.fixture
def user_id(admin_client):
    return admin_client.post("/users/invite", INVITATION).json()["id"]


def test_revoked_code_no_longer_works(admin_client, user_id):
    code = receive_code()

    admin_client.post(f"/users/{user_id}/revoke-invite")

    assert confirm_code(EMAIL, code).status_code == 422


def test_revoked_user_leaves_other_phones(admin_client, user_id):
    cursor = admin_client.get("/sync/changes").json()["cursor"]

    admin_client.post(f"/users/{user_id}/revoke-invite")

    page = admin_client.get("/sync/changes", {"cursor": cursor}).json()
    assert page["tombstones"] == [{"table": "users", "id": user_id}]


def test_revoked_address_can_be_invited_again(admin_client, user_id):
    admin_client.post(f"/users/{user_id}/revoke-invite")

    assert admin_client.post("/users/invite", INVITATION).status_code == 201


def test_revocation_unassigns_unfinished_orders(organisation, admin_client, user_id):
    order = OrderFactory(organisation=organisation, assignee_id=user_id)

    admin_client.post(f"/users/{user_id}/revoke-invite")

    assert admin_client.get(f"/orders/{order.id}").json()["assigneeId"] is None


def test_user_named_in_history_is_deactivated_not_deleted(organisation, admin_client, user_id):
    OrderFactory(organisation=organisation, assignee_id=user_id, status="done")
    cursor = admin_client.get("/sync/changes").json()["cursor"]

    admin_client.post(f"/users/{user_id}/revoke-invite")

    page = admin_client.get("/sync/changes", {"cursor": cursor}).json()
    assert [user["active"] for user in page["records"]["users"]] == [False]
    assert page["tombstones"] == []


def test_accepted_invitation_cannot_be_revoked(admin_client, technician):
    response = admin_client.post(f"/users/{technician.id}/revoke-invite")

    assert (response.status_code, response.json()["code"]) == (422, "invitation_accepted")


def test_reactivating_an_invited_user_sends_a_new_code(admin_client, user_id):
    admin_client.post(f"/users/{user_id}/deactivate")

    admin_client.post(f"/users/{user_id}/reactivate")

    assert confirm_code(EMAIL, receive_code()).status_code == 200
