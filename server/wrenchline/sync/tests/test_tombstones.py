from tests.clients import UserClient
from tests.factories import CodeFactory, ObjectFactory, UserFactory


def test_deletion_survives_the_same_id_in_another_organisation(organisation, planner_client):
    machine = ObjectFactory(organisation=organisation)
    foreign_admin = UserFactory(role="admin")
    CodeFactory(organisation=foreign_admin.organisation, id=machine.id)
    cursor = planner_client.get("/sync/changes").json()["cursor"]
    planner_client.delete(f"/objects/{machine.id}")

    UserClient(foreign_admin).delete(f"/codes/{machine.id}")

    page = planner_client.get("/sync/changes", {"cursor": cursor}).json()
    assert page["tombstones"] == [{"table": "objects", "id": str(machine.id)}]
