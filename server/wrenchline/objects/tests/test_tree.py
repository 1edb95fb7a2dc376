from functools import partial

import pytest

from tests.clients import UserClient, run_concurrently
from tests.factories import ObjectFactory
from wrenchline.objects.models import MaintenanceObject
from wrenchline.objects.tree import get_location_paths, select_subtree_ids

DEPTH_ERROR = {"parentId": ["Objects can be nested at most 32 levels deep."]}


def create_branch(organisation, depth):
    """Return `depth` objects named "Level n", each the parent of the next."""
    records = []
    for level in range(1, depth + 1):
        parent = records[-1] if records else None
        name = f"Level {level}"
        records.append(ObjectFactory(organisation=organisation, parent=parent, name=name))
    return records


def move_object(client, record, parent):
    return client.patch(f"/objects/{record.id}", {"parentId": parent.id})


def test_subtree_holds_the_root_and_all_its_descendants(organisation):
    branch = create_branch(organisation, 4)
    ObjectFactory(organisation=organisation, parent=branch[0])

    subtree = MaintenanceObject.objects.filter(id__in=select_subtree_ids(branch[1].id))

    assert sorted(record.name for record in subtree) == ["Level 2", "Level 3", "Level 4"]


def test_location_path_names_the_ancestors_from_the_root(organisation):
    site, _, machine = create_branch(organisation, 3)

    paths = get_location_paths([site.id, machine.id])

    assert paths == {site.id: "", machine.id: "Level 1 › Level 2"}


def test_parent_filter_lists_direct_children(organisation, technician_client):
    site, _, _ = create_branch(organisation, 3)

    records = technician_client.get("/objects", {"parentId": site.id}).json()["results"]

    assert [record["name"] for record in records] == ["Level 2"]


@pytest.mark.parametrize("parent_index", [0, 1, 2], ids=["itself", "child", "grandchild"])
def test_object_cannot_become_its_own_ancestor(organisation, planner_client, parent_index):
    branch = create_branch(organisation, 3)

    response = move_object(planner_client, branch[0], branch[parent_index])

    assert response.status_code == 422
    assert response.json()["fields"] == {"parentId": ["An object cannot be moved inside itself."]}


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("object_count", [2, 8])
def test_one_of_the_concurrent_moves_that_form_a_cycle_is_rejected(
    organisation, planner, object_count
):
    records = ObjectFactory.create_batch(object_count, organisation=organisation)
    moves = [
        partial(move_object, UserClient(planner), record, records[index - 1])
        for index, record in enumerate(records)
    ]

    statuses = sorted(response.status_code for response in run_concurrently(moves))

    assert statuses == [200] * (object_count - 1) + [422]
    assert MaintenanceObject.objects.filter(parent=None).count() == 1


@pytest.mark.parametrize(("parent_depth", "expected_error"), [(31, None), (32, DEPTH_ERROR)])
def test_create_is_limited_to_32_levels(organisation, planner_client, parent_depth, expected_error):
    parent = create_branch(organisation, parent_depth)[-1]
    body = {"code": "M1", "name": "Lathe", "type": "machine", "parentId": parent.id}

    assert planner_client.post("/objects", body).json().get("fields") == expected_error


@pytest.mark.parametrize(("subtree_height", "expected_error"), [(2, None), (3, DEPTH_ERROR)])
def test_depth_limit_counts_the_moved_subtree(
    organisation, planner_client, subtree_height, expected_error
):
    parent = create_branch(organisation, 30)[-1]
    subtree_root = create_branch(organisation, subtree_height)[0]

    assert move_object(planner_client, subtree_root, parent).json().get("fields") == expected_error
