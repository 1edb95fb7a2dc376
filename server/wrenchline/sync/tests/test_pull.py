"""The cursor: paging, tombstones and resets."""

import pytest
from django.core.management import call_command

from tests.factories import ObjectFactory, OrderFactory, ResourceFactory
from wrenchline.core.models import OrganisationCounter, Tombstone
from wrenchline.core.transactions import begin_write
from wrenchline.objects.models import MaintenanceObject


def list_rows(page):
    return [row for rows in page["records"].values() for row in rows]


def rename_objects(organisation, name):
    with begin_write(organisation, user_id=None) as write:
        write.update_records(MaintenanceObject.objects.all(), name=name)


def test_first_page_starts_a_replica_and_counts_all_records(organisation, device):
    ObjectFactory.create_batch(4, organisation=organisation)

    page = device.pull_page(limit=2)

    assert (page["reset"], page["hasMore"], page["totalCount"]) == (True, True, 5)
    assert page["organisation"]["name"] == "North Works"


def test_only_the_first_page_is_a_reset(organisation, device):
    ObjectFactory.create_batch(4, organisation=organisation)

    assert [page["reset"] for page in device.pull_pages(limit=2)] == [True, False, False]


def test_full_last_page_is_not_followed_by_an_empty_one(organisation, device):
    ObjectFactory.create_batch(3, organisation=organisation)

    assert [len(list_rows(page)) for page in device.pull_pages(limit=2)] == [2, 2]


def test_pull_without_changes_is_empty(device):
    first_page = device.pull_page()

    page = device.pull_page()

    assert (list_rows(page), page["tombstones"], page["organisation"]) == ([], [], None)
    assert (page["cursor"], page["hasMore"], page["reset"]) == (first_page["cursor"], False, False)


def test_pull_after_one_change_holds_only_that_row(device, order):
    device.pull_pages()
    device.push_operation("order.complete", order.id)

    assert [row["id"] for row in list_rows(device.pull_page())] == [str(order.id)]


def test_pull_after_one_change_skips_unchanged_tables(device, order, django_assert_num_queries):
    device.pull_pages()
    device.push_operation("order.complete", order.id)

    with django_assert_num_queries(9):
        device.pull_page()


def test_change_of_the_organisation_is_delivered(organisation, device):
    device.pull_pages()
    with begin_write(organisation, user_id=None) as write:
        write.update_record(organisation, name="South Works")

    assert device.pull_page()["organisation"]["name"] == "South Works"


@pytest.mark.parametrize("limit", [1, 2, 3])
def test_pages_that_split_one_version_deliver_each_row_once(organisation, device, limit):
    machines = ObjectFactory.create_batch(7, organisation=organisation)
    device.pull_pages()
    rename_objects(organisation, "Lathe")

    pulled_ids = device.pull_ids("objects", limit=limit)

    assert sorted(pulled_ids) == sorted(machine.id for machine in machines)


def test_change_during_the_first_sync_is_delivered_by_it(organisation, device):
    ObjectFactory.create_batch(5, organisation=organisation)
    first_page = device.pull_page(limit=3)
    rename_objects(organisation, "Lathe")

    pages = [first_page, *device.pull_pages(limit=3)]

    names_by_id = {row["id"]: row["name"] for page in pages for row in page["records"]["objects"]}
    assert list(names_by_id.values()) == ["Lathe"] * 5


def test_deletion_is_delivered_as_a_tombstone(organisation, device):
    resource = ResourceFactory(organisation=organisation)
    device.pull_pages()
    device.push_operation("resource.delete", resource.id)

    assert device.pull_page()["tombstones"] == [{"table": "resources", "id": str(resource.id)}]


def test_tombstones_are_paged(organisation, planner_client, device):
    machines = ObjectFactory.create_batch(5, organisation=organisation)
    device.pull_pages()
    for machine in machines:
        planner_client.delete(f"/objects/{machine.id}")

    assert [len(page["tombstones"]) for page in device.pull_pages(limit=2)] == [2, 2, 1]


def test_first_sync_omits_earlier_deletions(organisation, planner_client, device):
    planner_client.delete(f"/objects/{ObjectFactory(organisation=organisation).id}")

    assert device.pull_page()["tombstones"] == []


def test_deletion_during_the_first_sync_is_delivered_by_it(organisation, planner_client, device):
    ObjectFactory.create_batch(5, organisation=organisation)
    pulled_id = device.pull_page(limit=3)["records"]["objects"][0]["id"]
    planner_client.delete(f"/objects/{pulled_id}")

    pages = device.pull_pages(limit=3)

    assert [row["id"] for page in pages for row in page["tombstones"]] == [pulled_id]


def test_tombstone_of_a_table_outside_the_replica_is_omitted(organisation, device):
    device.pull_pages()
    with begin_write(organisation, user_id=None) as write:
        write.insert_record(Tombstone(table="unreplicated", record_id=write.organisation.id))

    assert device.pull_page()["tombstones"] == []


def test_renewed_epoch_rebuilds_the_replica(organisation, device):
    order = OrderFactory(organisation=organisation)
    device.pull_pages()
    call_command("renew_sync_epoch")

    page = device.pull_page()

    assert (page["reset"], [row["id"] for row in page["records"]["orders"]]) == (
        True,
        [str(order.id)],
    )


def test_role_change_rebuilds_the_replica(technician, device):
    device.pull_pages()
    technician.role = "planner"
    technician.save()

    assert device.pull_page()["reset"] is True


def test_cursor_ahead_of_the_server_rebuilds_the_replica(organisation, device):
    device.pull_pages()
    rename_objects(organisation, "Lathe")
    device.pull_pages()
    OrganisationCounter.objects.update(version=0)

    assert device.pull_page()["reset"] is True


def test_first_sync_that_began_ahead_of_the_server_starts_again(organisation, device):
    ObjectFactory(organisation=organisation)
    OrganisationCounter.objects.update(version=9)
    device.pull_page(limit=1)
    OrganisationCounter.objects.update(version=0)

    assert device.pull_page()["reset"] is True


@pytest.mark.parametrize("version", ["-1", "-" + "9" * 30, "9" * 30])
def test_cursor_with_an_impossible_version_rebuilds_the_replica(device, version):
    device.cursor = device.pull_page()["cursor"].replace(".0.0.", f".{version}.{version}.")

    assert device.pull_page()["reset"] is True


@pytest.mark.parametrize(
    ("parameter", "value"),
    [("cursor", "yesterday"), ("cursor", "a.b.c.d.e"), ("limit", 0), ("limit", 20001)],
)
def test_invalid_parameter_is_reported_by_name(device, parameter, value):
    response = device.get("/sync/changes", {parameter: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [parameter])
