from wrenchline.resources.tests.bodies import TIME


def build_event_payload(object_id, **changes):
    return {
        "objectId": object_id,
        "type": "repair",
        "occurredAt": "2027-03-01T09:00:00Z",
        "description": "Replaced the seal",
        **changes,
    }


def build_resource_payload(parent_id, body=TIME, **changes):
    return {"parentType": "work_order", "parentId": parent_id, **body, **changes}
