import pytest

from tests.factories import CodeFactory, EventFactory, OrderFactory
from wrenchline.codes.models import Code
from wrenchline.core.models import Tombstone

LEAK = {"list": "fault", "code": "LEAK", "text": "Leak"}


def test_new_code_is_active(admin_client):
    response = admin_client.post("/codes", LEAK)

    assert (response.status_code, response.json()["active"]) == (201, True)


def test_code_is_unique_in_its_list_regardless_of_case(organisation, admin_client):
    CodeFactory(organisation=organisation, list="fault", code="ÖL", text="Oil leak")

    response = admin_client.post("/codes", {**LEAK, "code": " öl "})

    assert response.json()["fields"] == {"code": ["“Oil leak” already has this code."]}


def test_two_lists_can_hold_the_same_code(organisation, admin_client):
    CodeFactory(organisation=organisation, list="cause", code="LEAK")

    assert admin_client.post("/codes", LEAK).status_code == 201


def test_two_organisations_can_hold_the_same_code(admin_client):
    CodeFactory(**LEAK)

    assert admin_client.post("/codes", LEAK).status_code == 201


def test_code_cannot_be_renamed_to_an_existing_code(organisation, admin_client):
    CodeFactory(organisation=organisation, **LEAK)
    code = CodeFactory(organisation=organisation, list="fault")

    response = admin_client.patch(f"/codes/{code.id}", {"code": "leak"})

    assert response.json()["fields"] == {"code": ["“Leak” already has this code."]}


def test_code_can_change_its_own_letter_case(organisation, admin_client):
    code = CodeFactory(organisation=organisation, **LEAK)

    response = admin_client.patch(f"/codes/{code.id}", {**LEAK, "code": "Leak"})

    assert response.json()["code"] == "Leak"


def test_code_cannot_move_to_another_list(organisation, admin_client):
    code = CodeFactory(organisation=organisation, list="fault")

    response = admin_client.patch(f"/codes/{code.id}", {"list": "cause"})

    assert response.json()["fields"] == {"list": ["A code cannot be moved to another list."]}


def test_deleting_an_unused_code_leaves_a_tombstone(organisation, admin_client):
    code = CodeFactory(organisation=organisation)

    admin_client.delete(f"/codes/{code.id}")

    assert Code.objects.count() == 0
    assert Tombstone.objects.get(record_id=code.id).table == "codes"


@pytest.mark.parametrize("record_factory", [OrderFactory, EventFactory])
@pytest.mark.parametrize("code_list", ["cause", "fault", "feedback"])
def test_code_in_use_cannot_be_deleted(organisation, admin_client, record_factory, code_list):
    code = CodeFactory(organisation=organisation, list=code_list)
    record_factory(organisation=organisation, **{f"{code_list}_code": code})

    response = admin_client.delete(f"/codes/{code.id}")

    assert (response.status_code, response.json()["code"]) == (422, "code_in_use")
    assert Tombstone.objects.count() == 0


def test_code_in_use_can_be_deactivated(organisation, admin_client):
    code = CodeFactory(organisation=organisation)
    OrderFactory(organisation=organisation, feedback_code=code)

    assert admin_client.patch(f"/codes/{code.id}", {"active": False}).json()["active"] is False


def test_codes_are_filtered_by_list_and_active_flag(organisation, technician_client):
    CodeFactory(organisation=organisation, list="fault", code="LEAK")
    CodeFactory(organisation=organisation, list="fault", code="NOISE", active=False)
    CodeFactory(organisation=organisation, list="cause", code="WEAR")

    response = technician_client.get("/codes", {"list": "fault", "active": "true"})

    assert [record["code"] for record in response.json()["results"]] == ["LEAK"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("list", "remedy"), ("code", " "), ("code", "x" * 21), ("text", ""), ("text", "x" * 121)],
)
def test_invalid_value_is_rejected(admin_client, field_name, value):
    response = admin_client.post("/codes", {**LEAK, field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])
    assert Code.objects.count() == 0
