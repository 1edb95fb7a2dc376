"""Stored records whose ids replace the generated ones, so that requests reach the services."""

import uuid
from datetime import UTC, datetime

from tests import factories
from wrenchline.imports.tests.access_cases import create_object_upload
from wrenchline.orders.steps import build_step_results

STEP_ID = str(uuid.UUID(int=1))

# The key in `create_records` for a request field, a `parentType` or an operation type's prefix.
RECORD_KEYS = {
    "assigneeId": "users",
    "causeCodeId": "cause_codes",
    "defaultAssigneeId": "users",
    "faultCodeId": "fault_codes",
    "feedbackCodeId": "codes",
    "locationId": "sites",
    "objectId": "objects",
    "objectIds": "objects",
    "orderIds": "orders",
    "parentId": "sites",
    "personId": "users",
    "planId": "plans",
    "printerId": "printers",
    "reassignToId": "admins",
    "recipientGroupId": "recipients",
    "toolObjectId": "objects",
    "workOrderId": "orders",
    "event": "events",
    "object": "objects",
    "order": "orders",
    "resource": "resources",
    "work_order": "orders",
}


def create_records(admin):
    """Return one record of each kind, keyed by the first segment of its path."""
    scope = {"organisation": admin.organisation}
    site = factories.ObjectFactory(**scope, type="site")
    instrument = factories.ObjectFactory(**scope, type="measuring_instrument", parent=site)
    steps = [{"id": STEP_ID, "text": "Check the seal", "measurement": None}]
    order = factories.OrderFactory(
        **scope,
        object=instrument,
        status="in_progress",
        started_at=datetime(2027, 3, 1, tzinfo=UTC),
        step_results=[
            {**step, "done": True, "outcome": "ok"} for step in build_step_results(steps, {})
        ],
    )
    return {
        "admins": admin,
        "attachments": factories.AttachmentFactory(**scope, work_order=order),
        "cause_codes": factories.CodeFactory(**scope, list="cause"),
        "codes": factories.CodeFactory(**scope, list="feedback"),
        "events": factories.EventFactory(**scope, object=instrument),
        "fault_codes": factories.CodeFactory(**scope, list="fault"),
        "imports": create_object_upload(**scope),
        "objects": instrument,
        "orders": order,
        "plans": factories.PlanFactory(**scope, object=instrument, steps=steps),
        "printers": factories.PrinterFactory(**scope),
        "recipients": factories.RecipientGroupFactory(**scope),
        "resources": factories.ResourceFactory(**scope, work_order=order),
        "selections": factories.SelectionFactory(**scope, user=admin),
        "sites": site,
        "templates": factories.TemplateFactory(**scope),
        "users": factories.UserFactory(**scope),
    }


def insert_record_ids(case, records):
    """Replace each well-formed reference in the generated `case` with the id of a record."""
    if _is_uuid(case.path_parameters.get("id")):
        case.path_parameters["id"] = str(records[case.path.split("/")[1]].id)
    case.query = _replace_ids(case.query, records)
    case.body = _replace_ids(case.body, records)


def _replace_ids(value, records, name=None):
    if isinstance(value, dict):
        return {
            key: _replace_ids(child, records, _get_reference_name(value, key))
            for key, child in value.items()
        }
    if isinstance(value, list):
        return [_replace_ids(child, records, name) for child in value]
    if name == "stepId" and _is_uuid(value):
        return STEP_ID
    if name in RECORD_KEYS and _is_uuid(value):
        return str(records[RECORD_KEYS[name]].id)
    return value


def _get_reference_name(container, key):
    if key == "parentId":
        return str(container.get("parentType", key))
    if key == "recordId":
        return str(container.get("type")).partition(".")[0]
    return key


def _is_uuid(value):
    try:
        uuid.UUID(str(value))
    except ValueError:
        return False
    return True
