import uuid

import time_machine

from tests.factories import CodeFactory, ObjectFactory


@time_machine.travel("2027-01-31T08:00Z")
def test_order_completed_offline_reaches_another_device(
    organisation, planner_client, technician_client
):
    feedback_code = CodeFactory(organisation=organisation)
    plan = {
        "objectId": ObjectFactory(organisation=organisation).id,
        "title": "Monthly inspection",
        "kind": "inspection",
        "intervalValue": 1,
        "intervalUnit": "month",
        "startDate": "2027-01-31",
        "steps": [{"text": "Check oil level"}],
    }
    planner_client.post("/plans", plan)
    technician_client.post("/generate")
    cursor = planner_client.get("/sync/changes").json()["cursor"]
    [order] = technician_client.get("/sync/changes").json()["records"]["orders"]
    operations = [
        {"id": uuid.uuid4(), "type": name, "recordId": order["id"], "payload": payload}
        for name, payload in [
            ("order.start", {}),
            ("order.step", {"stepId": order["stepResults"][0]["id"], "outcome": "ok"}),
            ("order.complete", {"feedbackCodeId": feedback_code.id}),
        ]
    ]

    technician_client.post("/sync", {"operations": operations})

    page = planner_client.get("/sync/changes", {"cursor": cursor}).json()
    assert [order["status"] for order in page["records"]["orders"]] == ["done"]
