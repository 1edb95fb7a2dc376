import pytest

from tests.factories import OrderFactory, PlanFactory, PrinterFactory, RecipientGroupFactory

for_each_preset = pytest.mark.parametrize(
    ("preset_factory", "relation"),
    [(RecipientGroupFactory, "recipient_group"), (PrinterFactory, "printer")],
)


def delete_preset(client, preset):
    return client.delete(f"/{preset.table_name}/{preset.id}")


@for_each_preset
def test_refusal_names_the_plan(organisation, admin_client, preset_factory, relation):
    preset = preset_factory(organisation=organisation, name="Workshop")
    PlanFactory(organisation=organisation, title="Oil", object__code="M1", **{relation: preset})

    response = delete_preset(admin_client, preset)

    assert (response.status_code, response.json()["code"]) == (422, "preset_in_use")
    assert response.json()["message"] == "First remove “Workshop” from this plan: Oil (M1)."


def test_refusal_names_five_plans_and_counts_the_rest(organisation, admin_client):
    printer = PrinterFactory(organisation=organisation, name="Workshop")
    for code in "ABCDEFG":
        PlanFactory(organisation=organisation, title="Oil", object__code=code, printer=printer)

    response = delete_preset(admin_client, printer)

    assert response.json()["message"] == (
        "First remove “Workshop” from these plans:"
        " Oil (A), Oil (B), Oil (C), Oil (D), Oil (E) and 2 more."
    )


@for_each_preset
def test_replica_receives_the_detached_order(organisation, admin_client, preset_factory, relation):
    preset = preset_factory(organisation=organisation)
    OrderFactory(organisation=organisation, status="done", **{relation: preset})
    cursor = admin_client.get("/sync/changes").json()["cursor"]

    delete_preset(admin_client, preset)

    page = admin_client.get("/sync/changes", {"cursor": cursor}).json()
    [order] = page["records"]["orders"]
    assert (order["recipientGroupId"], order["printerId"]) == (None, None)
    assert page["tombstones"] == [{"table": preset.table_name, "id": str(preset.id)}]
