import uuid

import pytest

from wrenchline.orders.models import WorkOrder

NOT_OK = {"outcome": "not_ok", "note": "Oil is black"}


@pytest.fixture
def change_first_step(checklist_order, technician_client):
    def post_step_change(changes):
        body = {"stepId": checklist_order.step_results[0]["id"], **changes}
        return technician_client.post(f"/orders/{checklist_order.id}/step", body).json()

    return post_step_change


def get_first_step():
    return WorkOrder.objects.get().step_results[0]


@pytest.mark.parametrize(
    ("changes", "expected_outcome"),
    [
        ({"outcome": "ok"}, "ok"),
        ({"outcome": "not_applicable"}, "not_applicable"),
        (NOT_OK, "not_ok"),
        ({"done": True}, "ok"),
        ({"done": True, **NOT_OK}, "not_ok"),
    ],
)
def test_any_outcome_marks_the_step(change_first_step, changes, expected_outcome):
    change_first_step(changes)

    step = get_first_step()
    assert (step["done"], step["outcome"]) == (True, expected_outcome)


def test_marked_step_records_user_and_time(change_first_step, technician, time_machine):
    time_machine.move_to("2027-03-01T08:00Z", tick=False)

    change_first_step({"outcome": "ok"})

    step = get_first_step()
    assert (step["markedBy"], step["markedAt"]) == (str(technician.id), "2027-03-01T08:00:00Z")


def test_other_steps_stay_unmarked(change_first_step):
    steps = change_first_step({"outcome": "ok"})["stepResults"]

    assert [step["done"] for step in steps] == [True, False]


@pytest.mark.parametrize("changes", [{"outcome": None}, {"done": False}])
def test_unmarking_clears_user_and_time(change_first_step, changes):
    change_first_step({"outcome": "ok"})

    change_first_step(changes)

    step = get_first_step()
    assert (step["done"], step["markedBy"], step["markedAt"]) == (False, None, None)


def test_note_keeps_the_outcome(change_first_step):
    change_first_step({"outcome": "ok"})

    change_first_step({"note": "Topped up"})

    step = get_first_step()
    assert (step["outcome"], step["note"]) == ("ok", "Topped up")


def test_outcome_keeps_the_note(change_first_step):
    change_first_step({"note": "Oil is black"})

    change_first_step({"outcome": "not_ok"})

    step = get_first_step()
    assert (step["outcome"], step["note"]) == ("not_ok", "Oil is black")


def test_failed_step_needs_a_note(change_first_step):
    error = change_first_step({"outcome": "not_ok", "note": " "})

    assert error["fields"] == {"note": ["Describe what is not OK."]}


def test_failed_step_flags_the_order(change_first_step):
    assert change_first_step(NOT_OK)["hasFailedStep"] is True


def test_correcting_the_failed_step_clears_the_flag(change_first_step):
    change_first_step(NOT_OK)

    assert change_first_step({"outcome": "ok"})["hasFailedStep"] is False


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        pytest.param("stepId", uuid.uuid4(), id="unknown step"),
        pytest.param("stepId", 0, id="index as step id"),
        pytest.param("outcome", "fine", id="unknown outcome"),
        pytest.param("note", "x" * 4001, id="long note"),
    ],
)
def test_rejected_change_leaves_the_step_unmarked(change_first_step, field_name, value):
    error = change_first_step({"outcome": "ok", field_name: value})

    assert (list(error["fields"]), get_first_step()["done"]) == ([field_name], False)
