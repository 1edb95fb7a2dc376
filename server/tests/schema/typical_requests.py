"""Requests that set every field and that the server accepts, which random ones rarely are."""

import uuid

from tests.factories import PASSWORD
from tests.schema.document import SCHEMA
from wrenchline.attachments.tests.files import build_photo
from wrenchline.resources.tests.bodies import MEASUREMENT, PART, TIME
from wrenchline.resources.validation import ATTRIBUTES_BY_FIELD

VALUES_BY_TYPE = {
    "boolean": True,
    "date": "2026-03-01",
    "date-time": "2026-03-01T09:00:00Z",
    "decimal": "8",
    "double": 1.5,
    "email": "jo@example.com",
    "integer": 1,
    "string": "Seal",
    "uuid": str(uuid.UUID(int=2)),
}
VALUES_BY_NAME = {
    "appVersion": "1.0",
    "currentPassword": PASSWORD,
    "cursor": None,
    "fileName": "index.bundle",
    "list": "feedback",
    "newPassword": "brand-new-spanner",
    "osVersion": "17",
    "timeZone": "Pacific/Auckland",
}

REPORT_VARIANTS = [
    {
        "source": "orders",
        "columns": ["title"],
        "filter": {"search": "filter"},
        "groupBy": group_by,
        "sort": None,
        "dateRange": {"field": "createdAt", "startDate": "2020-01-01", "endDate": "2020-03-01"},
        "chartColumn": None,
    }
    for group_by in [None, "month"]
]
RESOURCE_VARIANTS = [
    {**dict.fromkeys(ATTRIBUTES_BY_FIELD), "parentType": "work_order", **body}
    for body in [{**TIME, "personId": VALUES_BY_TYPE["uuid"]}, PART, MEASUREMENT]
]

# Values for the rules that a component's schema cannot express. Each entry gives one request,
# and None omits a field.
VARIANTS_BY_COMPONENT = {
    "AttachmentRequest": [{"file": build_photo(size=(64, 48))}],
    "ImportFileRequest": [{"file": b"code,name\nM1,Lathe"}],
    "ImportOptionsRequest": [{"sheet": "register.csv", "mapping": {"code": 0, "name": 1}}],
    "PatchedWorkOrderRequest": [{"steps": None}],
    "PatchedReportTemplateRequest": REPORT_VARIANTS[:1],
    "PatchedResourceRequest": RESOURCE_VARIANTS[:1],
    "ReportDefinitionRequest": REPORT_VARIANTS,
    "ReportTemplateRequest": REPORT_VARIANTS[:1],
    "ResourceChangeRequest": RESOURCE_VARIANTS[:1],
    "ResourceRequest": RESOURCE_VARIANTS,
}


def build_typical_requests(operation):
    """Return the arguments of `operation.Case` for each variant of the endpoint's body."""
    definition = operation.definition.raw
    parameters = {"path": {}, "query": {}}
    for parameter in definition.get("parameters", []):
        value = _build_values(parameter["schema"], parameter["name"])[0]
        parameters[parameter["in"]][parameter["name"]] = value
    request = {"path_parameters": parameters["path"], "query": _omit_none(parameters["query"])}
    if "requestBody" not in definition:
        return [request]
    [(media_type, content)] = definition["requestBody"]["content"].items()
    bodies = _build_values(content["schema"])
    return [{**request, "media_type": media_type, "body": body} for body in bodies]


def _build_values(schema, name=None):
    """Return a value for each alternative of `schema`."""
    if name in VALUES_BY_NAME:
        return [VALUES_BY_NAME[name]]
    match schema:
        case {"$ref": reference}:
            return _build_component_values(reference.rpartition("/")[2])
        case {"oneOf": alternatives} | {"allOf": alternatives}:
            return [value for alternative in alternatives for value in _build_values(alternative)]
        case {"enum": choices}:
            return choices[:1]
        case {"type": "array", "items": item_schema}:
            return [[item] for item in _build_values(item_schema)]
        case {"type": "object"}:
            return _build_objects(schema.get("properties", {}))
    return [VALUES_BY_TYPE.get(schema.get("format", schema["type"]))]


def _build_component_values(component_name):
    values = _build_values(SCHEMA.raw_schema["components"]["schemas"][component_name])
    variants = VARIANTS_BY_COMPONENT.get(component_name)
    return [_omit_none(values[0] | variant) for variant in variants] if variants else values


def _build_objects(properties):
    values_by_name = {name: _build_values(schema, name) for name, schema in properties.items()}
    first_object = {name: values[0] for name, values in values_by_name.items()}
    other_objects = [
        {**first_object, name: value}
        for name, values in values_by_name.items()
        for value in values
        if value != values[0]
    ]
    return [first_object, *other_objects]


def _omit_none(values_by_name):
    return {name: value for name, value in values_by_name.items() if value is not None}
