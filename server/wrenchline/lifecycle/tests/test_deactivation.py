import pytest

from tests.factories import OrderFactory, PlanFactory, UserFactory
from wrenchline.accounts.tests.codes import confirm_code, request_reset_code
from wrenchline.accounts.tests.sessions import get_profile, refresh_session, sign_in


@pytest.fixture
def get_assignees(organisation, technician):
    """Assign an order and a plan to `technician`. The function returns who has them now."""
    order = OrderFactory(organisation=organisation, assignee=technician, status="in_progress")
    plan = PlanFactory(organisation=organisation, default_assignee=technician)

    def reload_assignees():
        order.refresh_from_db()
        plan.refresh_from_db()
        return order.assignee, plan.default_assignee

    return reload_assignees


def test_deactivation_ends_every_session(admin_client, technician):
    session = sign_in(technician.email).json()

    admin_client.post(f"/users/{technician.id}/deactivate")

    assert get_profile(session["access"]).status_code == 401
    assert refresh_session(session["refresh"]).status_code == 401


def test_last_admin_cannot_be_deactivated(admin, admin_client):
    response = admin_client.post(f"/users/{admin.id}/deactivate")

    assert (response.status_code, response.json()["code"]) == (422, "last_admin")


def test_assignments_stay_without_a_new_assignee(admin_client, technician, get_assignees):
    admin_client.post(f"/users/{technician.id}/deactivate", {})

    assert get_assignees() == (technician, technician)


def test_assignments_stay_without_a_request_body(admin_client, technician, get_assignees):
    admin_client.post(f"/users/{technician.id}/deactivate")

    assert get_assignees() == (technician, technician)


def test_null_unassigns_orders_and_plans(admin_client, technician, get_assignees):
    admin_client.post(f"/users/{technician.id}/deactivate", {"reassignToId": None})

    assert get_assignees() == (None, None)


def test_new_assignee_takes_orders_and_plans(admin_client, technician, planner, get_assignees):
    admin_client.post(f"/users/{technician.id}/deactivate", {"reassignToId": planner.id})

    assert get_assignees() == (planner, planner)


@pytest.mark.usefixtures("get_assignees")
def test_reassignment_reaches_other_phones(admin_client, technician, planner):
    cursor = admin_client.get("/sync/changes").json()["cursor"]

    admin_client.post(f"/users/{technician.id}/deactivate", {"reassignToId": planner.id})

    records = admin_client.get("/sync/changes", {"cursor": cursor}).json()["records"]
    assert {table for table, rows in records.items() if rows} == {"users", "orders", "plans"}


def test_done_order_keeps_its_assignee(organisation, admin_client, technician, planner):
    order = OrderFactory(organisation=organisation, assignee=technician, status="done")

    admin_client.post(f"/users/{technician.id}/deactivate", {"reassignToId": planner.id})

    order.refresh_from_db()
    assert order.assignee == technician


def test_work_cannot_be_reassigned_to_the_same_user(admin_client, technician):
    body = {"reassignToId": technician.id}

    error = admin_client.post(f"/users/{technician.id}/deactivate", body).json()

    assert error["fields"] == {"reassignToId": ["Choose someone else to take over the work."]}


def test_work_cannot_be_reassigned_to_a_deactivated_user(organisation, admin_client, technician):
    colleague = UserFactory(organisation=organisation, display_name="Jo Keller", active=False)
    body = {"reassignToId": colleague.id}

    error = admin_client.post(f"/users/{technician.id}/deactivate", body).json()

    assert error["fields"] == {"reassignToId": ["Jo Keller is deactivated."]}


def test_reactivated_user_can_sign_in(admin_client, technician):
    admin_client.post(f"/users/{technician.id}/deactivate")

    admin_client.post(f"/users/{technician.id}/reactivate")

    assert sign_in(technician.email).status_code == 200


def test_reactivation_does_not_restore_a_session(admin_client, technician):
    session = sign_in(technician.email).json()
    admin_client.post(f"/users/{technician.id}/deactivate")

    admin_client.post(f"/users/{technician.id}/reactivate")

    assert refresh_session(session["refresh"]).status_code == 401


def test_reactivation_does_not_restore_a_reset_code(admin_client, technician):
    code = request_reset_code(technician)
    admin_client.post(f"/users/{technician.id}/deactivate")

    admin_client.post(f"/users/{technician.id}/reactivate")

    assert confirm_code(technician.email, code).status_code == 422
