"""Factories for every record. Related records default to the same organisation."""

from datetime import UTC, date, datetime

import factory
from factory.django import DjangoModelFactory, Password

from wrenchline.core.models import OrganisationCounter

PASSWORD = "correct-horse-battery"


def build_related(factory_class):
    return factory.SubFactory(factory_class, organisation=factory.SelfAttribute("..organisation"))


class OrganisationFactory(DjangoModelFactory):
    class Meta:
        model = "core.Organisation"
        skip_postgeneration_save = True

    name = "North Works"
    time_zone = "UTC"

    @factory.post_generation
    def create_counter(self, create, extracted):
        OrganisationCounter.objects.create(organisation=self)


class RecordFactory(DjangoModelFactory):
    organisation = factory.SubFactory(OrganisationFactory)


class UserFactory(RecordFactory):
    class Meta:
        model = "accounts.User"

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = "Alex Reed"
    role = "technician"
    password = Password(PASSWORD)


class ObjectFactory(RecordFactory):
    class Meta:
        model = "objects.MaintenanceObject"

    code = factory.Sequence(lambda index: f"OBJ-{index}")
    name = "Screw compressor"
    type = "machine"


class CodeFactory(RecordFactory):
    class Meta:
        model = "codes.Code"

    list = "feedback"
    code = factory.Sequence(lambda index: f"C{index}")
    text = "Completed as planned"


class RecipientGroupFactory(RecordFactory):
    class Meta:
        model = "presets.RecipientGroup"

    name = factory.Sequence(lambda index: f"Group {index}")
    emails = factory.List(["first@example.com", "second@example.com"])


class PrinterFactory(RecordFactory):
    class Meta:
        model = "presets.PrinterPreset"

    name = factory.Sequence(lambda index: f"Printer {index}")


class SelectionFactory(RecordFactory):
    class Meta:
        model = "selections.SavedSelection"

    user = build_related(UserFactory)
    name = factory.Sequence(lambda index: f"Selection {index}")
    filter = {
        "types": ["tool"],
        "statuses": [],
        "locationId": None,
        "dueWindow": "any",
        "calibrationStates": [],
        "text": "",
    }


class TemplateFactory(RecordFactory):
    class Meta:
        model = "reports.ReportTemplate"

    name = "Open orders"
    source = "orders"
    columns = factory.List(["number", "title"])


class PlanFactory(RecordFactory):
    class Meta:
        model = "plans.MaintenancePlan"

    object = build_related(ObjectFactory)
    title = "Monthly inspection"
    kind = "inspection"
    interval_value = 1
    interval_unit = "month"
    start_date = date(2027, 3, 1)
    next_due = factory.SelfAttribute("start_date")


class OrderFactory(RecordFactory):
    class Meta:
        model = "orders.WorkOrder"

    number = factory.Sequence(lambda index: index + 1)
    object = build_related(ObjectFactory)
    title = "Replace intake filter"
    due_date = date(2027, 3, 1)
    created_at = datetime(2020, 1, 1, tzinfo=UTC)


class ObjectChangeFactory(RecordFactory):
    class Meta:
        model = "objects.ObjectChange"

    object = build_related(ObjectFactory)
    kind = "status"
    old_value = "Active"
    new_value = "Out of service"
    changed_at = factory.LazyFunction(lambda: datetime.now(UTC))


class EventFactory(RecordFactory):
    class Meta:
        model = "events.Event"

    object = build_related(ObjectFactory)
    type = "fault"
    occurred_at = datetime(2027, 3, 1, 9, 0, tzinfo=UTC)
    description = "Outlet pressure too high"
    created_by = build_related(UserFactory)


class AttachmentFactory(RecordFactory):
    """A photo on an order. Pass `event` or `object` to attach it to that instead."""

    class Meta:
        model = "attachments.Attachment"

    class Params:
        has_other_parent = factory.LazyAttribute(lambda row: bool(row.event or row.object))

    event = None
    object = None
    work_order = factory.Maybe("has_other_parent", None, build_related(OrderFactory))
    kind = "photo"
    file_name = "photo.jpg"
    file = factory.django.ImageField(width=64, height=48)
    thumbnail = factory.django.ImageField(width=64, height=48)
    byte_size = factory.SelfAttribute("file.size")
    width = 64
    height = 48
    created_by = build_related(UserFactory)


class ResourceFactory(RecordFactory):
    """Staff time on an order. Pass `event` to attach it to an event instead."""

    class Meta:
        model = "resources.Resource"

    event = None
    work_order = factory.Maybe("event", None, build_related(OrderFactory))
    kind = "time"
    created_by = build_related(UserFactory)
    person = factory.LazyAttribute(lambda row: row.created_by if row.kind == "time" else None)
    minutes = factory.LazyAttribute(lambda row: 30 if row.kind == "time" else None)
