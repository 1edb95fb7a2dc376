import uuid
from functools import partial

import pytest

from tests.clients import UserClient, run_concurrently
from tests.factories import CodeFactory, OrderFactory
from wrenchline.orders.models import WorkOrder

NOW = "2027-03-01T08:00:00Z"
# Passes the input validation of every transition.
VALID_BODY = {"stepId": uuid.uuid4(), "note": "Machine sold"}


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def feedback_code(organisation):
    return CodeFactory(organisation=organisation, list="feedback")


@pytest.fixture
def create_order(organisation):
    return partial(OrderFactory, organisation=organisation)


def post_transition(client, order, transition, body=None):
    return client.post(f"/orders/{order.id}/{transition}", body).json()


def test_start_records_user_and_time(create_order, technician, technician_client):
    record = post_transition(technician_client, create_order(), "start")

    assert record["status"] == "in_progress"
    assert (record["startedBy"], record["startedAt"]) == (str(technician.id), NOW)


def test_starting_an_unassigned_order_assigns_it(create_order, technician, technician_client):
    record = post_transition(technician_client, create_order(), "start")

    assert record["assigneeId"] == str(technician.id)


def test_starting_an_assigned_order_keeps_the_assignee(create_order, planner, technician_client):
    record = post_transition(technician_client, create_order(assignee=planner), "start")

    assert record["assigneeId"] == str(planner.id)


def test_second_start_keeps_the_first(create_order, planner, planner_client, technician_client):
    order = create_order()
    post_transition(planner_client, order, "start")

    assert post_transition(technician_client, order, "start")["startedBy"] == str(planner.id)


def test_codes_that_are_not_sent_stay(organisation, create_order, feedback_code, technician_client):
    order = create_order(feedback_code=feedback_code)
    cause_code = CodeFactory(organisation=organisation, list="cause")

    post_transition(technician_client, order, "codes", {"causeCodeId": cause_code.id})

    order.refresh_from_db()
    assert (order.cause_code, order.feedback_code) == (cause_code, feedback_code)


def test_null_clears_a_code(create_order, feedback_code, technician_client):
    order = create_order(feedback_code=feedback_code)

    record = post_transition(technician_client, order, "codes", {"feedbackCodeId": None})

    assert record["feedbackCodeId"] is None


def test_code_of_another_list_is_rejected(create_order, feedback_code, technician_client):
    body = {"faultCodeId": feedback_code.id}

    error = post_transition(technician_client, create_order(), "codes", body)

    assert list(error["fields"]) == ["faultCodeId"]


def test_complete_records_user_and_time(create_order, feedback_code, technician, technician_client):
    order = create_order(status="in_progress", feedback_code=feedback_code)

    record = post_transition(technician_client, order, "complete")

    assert (record["status"], record["completedBy"]) == ("done", str(technician.id))
    assert (record["completedAt"], record["receivedAt"]) == (NOW, NOW)


def test_complete_accepts_marked_steps_and_a_code_in_the_body(
    checklist_order, feedback_code, technician_client
):
    for step in checklist_order.step_results:
        step_body = {"stepId": step["id"], "outcome": "not_ok", "note": "Worn"}
        post_transition(technician_client, checklist_order, "step", step_body)
    body = {"feedbackCodeId": feedback_code.id}

    record = post_transition(technician_client, checklist_order, "complete", body)

    assert (record["status"], record["feedbackCodeId"]) == ("done", str(feedback_code.id))


def test_complete_names_everything_that_is_missing(checklist_order, technician_client):
    error = post_transition(technician_client, checklist_order, "complete")

    assert error["fields"] == {
        "stepResults": ["Mark 2 remaining steps."],
        "feedbackCodeId": ["Choose a feedback code."],
    }


def test_rejected_completion_changes_nothing(checklist_order, feedback_code, technician_client):
    body = {"feedbackCodeId": feedback_code.id}

    post_transition(technician_client, checklist_order, "complete", body)

    order = WorkOrder.objects.get()
    assert (order.status, order.feedback_code) == ("in_progress", None)


def test_complete_cannot_clear_the_feedback_code(create_order, feedback_code, technician_client):
    order = create_order(status="in_progress", feedback_code=feedback_code)

    error = post_transition(technician_client, order, "complete", {"feedbackCodeId": None})

    assert error["message"] == "Choose a feedback code."


def test_open_order_cannot_be_completed(create_order, feedback_code, technician_client):
    order = create_order(feedback_code=feedback_code)

    assert post_transition(technician_client, order, "complete")["code"] == "order_not_started"


@pytest.mark.parametrize("status", ["open", "in_progress"])
def test_cancel_records_note_user_and_time(create_order, technician, technician_client, status):
    record = post_transition(technician_client, create_order(status=status), "cancel", VALID_BODY)

    assert (record["status"], record["cancelNote"]) == ("cancelled", "Machine sold")
    assert (record["cancelledBy"], record["cancelledAt"]) == (str(technician.id), NOW)


@pytest.mark.parametrize("body", [{}, {"note": " "}, {"note": None}])
def test_cancel_needs_a_note(create_order, technician_client, body):
    error = post_transition(technician_client, create_order(), "cancel", body)

    assert (list(error["fields"]), WorkOrder.objects.get().status) == (["note"], "open")


def test_second_cancel_keeps_the_first_note(create_order, technician_client):
    order = create_order(status="cancelled", cancel_note="Duplicate")

    record = post_transition(technician_client, order, "cancel", VALID_BODY)

    assert record["cancelNote"] == "Duplicate"


@pytest.mark.parametrize("transition", ["complete", "cancel"])
def test_closing_clears_to_print(create_order, feedback_code, technician_client, transition):
    order = create_order(status="in_progress", feedback_code=feedback_code, to_print=True)

    assert post_transition(technician_client, order, transition, VALID_BODY)["toPrint"] is False


@pytest.mark.parametrize("transition", ["start", "step", "codes", "complete", "cancel"])
def test_done_order_is_read_only(create_order, technician_client, transition):
    order = create_order(status="done")

    assert post_transition(technician_client, order, transition, VALID_BODY)["code"] == "order_done"


@pytest.mark.parametrize("transition", ["start", "step", "codes", "complete"])
def test_cancelled_order_is_read_only(create_order, technician_client, transition):
    order = create_order(status="cancelled")

    error = post_transition(technician_client, order, transition, VALID_BODY)

    assert error["code"] == "order_cancelled"


@pytest.mark.parametrize("transition", ["step", "codes", "complete", "cancel"])
@pytest.mark.parametrize("body", ["null", "[]", '"text"', "{"])
def test_body_that_is_no_json_object_is_rejected(create_order, technician_client, transition, body):
    path = f"/orders/{create_order().id}/{transition}"

    assert technician_client.post(path, body, content_type="application/json").status_code == 422


@pytest.mark.django_db(transaction=True)
def test_concurrent_changes_of_two_steps_are_both_kept(checklist_order, technician):
    path = f"/orders/{checklist_order.id}/step"
    calls = [
        partial(UserClient(technician).post, path, {"stepId": step["id"], "outcome": "ok"})
        for step in checklist_order.step_results
    ]

    run_concurrently(calls)

    assert [step["outcome"] for step in WorkOrder.objects.get().step_results] == ["ok", "ok"]


@pytest.mark.django_db(transaction=True)
def test_one_of_concurrent_complete_and_cancel_is_rejected(create_order, feedback_code, technician):
    order = create_order(status="in_progress", feedback_code=feedback_code)
    calls = [
        partial(UserClient(technician).post, f"/orders/{order.id}/{transition}", VALID_BODY)
        for transition in ["complete", "cancel"]
    ]

    assert sorted(response.status_code for response in run_concurrently(calls)) == [200, 422]
