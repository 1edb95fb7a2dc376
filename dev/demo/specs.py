"""The row types of the tables in `data`.

A field that ends in `_day` is an offset in days from today, so -1 is yesterday. Objects and codes
are referenced by their code, and checklist steps by their index. Decimals are strings.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from wrenchline.attachments.models import AttachmentParentType
from wrenchline.core.roles import Role
from wrenchline.events.models import EventType
from wrenchline.objects.models import ChangeKind, ObjectStatus, ObjectType
from wrenchline.orders.models import StepOutcome
from wrenchline.plans.models import IntervalUnit, PlanOutput, ScheduleBasis, WorkKind


@dataclass(frozen=True)
class Person:
    name: str
    email: str
    role: Role
    deactivation_day: int | None = None
    is_invited: bool = False


@dataclass(frozen=True)
class Part:
    name: str
    number: str
    quantity: str = "1"
    unit: str = "pcs"


@dataclass(frozen=True)
class Measurement:
    name: str
    unit: str
    lower_limit: str | None
    upper_limit: str | None
    trend: tuple[str, str] = ("0", "0")
    """The first and last routine reading of a plan step. Both set the decimal places."""
    noise: float = 0
    """The largest random deviation of a routine reading from `trend`."""
    instrument: str | None = None


Step = str | Measurement


@dataclass(frozen=True)
class StepEntry:
    note: str = ""
    outcome: StepOutcome = StepOutcome.OK


@dataclass(frozen=True, kw_only=True)
class Activity:
    """The codes and resources that both an order's work and an event can have."""

    person: Person
    minutes: int = 0
    parts: Sequence[Part] = ()
    tools: Sequence[str] = ()
    cause: str | None = None
    fault: str | None = None
    feedback: str | None = None


@dataclass(frozen=True, kw_only=True)
class Work(Activity):
    """Work on an order. The order stays in progress unless `feedback` is set."""

    days_late: int = 0
    readings: Mapping[int, str] = field(default_factory=dict)
    step_entries: Mapping[int, StepEntry] = field(default_factory=dict)
    marked_step_count: int | None = None
    """None marks every step."""
    late_parts: Sequence[Part] = ()
    """Entered offline and received after the completion."""


@dataclass(frozen=True)
class Cancellation:
    person: Person
    note: str
    days_late: int = 0


@dataclass(frozen=True, kw_only=True)
class FollowUp:
    title: str
    days_until_due: int
    """Counted from the order's creation."""
    assignee: Person | None = None
    outcome: Work | Cancellation | None = None


@dataclass(frozen=True, kw_only=True)
class OrderSpec(FollowUp):
    """A one-off order, with the fields that only a planner can set."""

    description: str = ""
    kind: WorkKind = WorkKind.MAINTENANCE
    steps: Sequence[Step] = ()


@dataclass(frozen=True)
class EventSpec(Activity):
    type: EventType
    description: str
    readings: Mapping[Measurement, str] = field(default_factory=dict)
    follow_up: FollowUp | None = None
    void_reason: str = ""


@dataclass(frozen=True, kw_only=True)
class PlanSpec:
    """A plan and its history. Cycle 0 is the current one, and cycle -1 the one before it."""

    object_code: str
    title: str
    kind: WorkKind = WorkKind.INSPECTION
    interval: tuple[int, IntervalUnit]
    schedule_basis: ScheduleBasis = ScheduleBasis.DUE_DATE
    lead_days: int
    steps: Sequence[Step]
    assignee: Person | None = None
    output: PlanOutput = PlanOutput.NONE
    recipient_group: str | None = None
    printer: str | None = None
    is_calibration: bool = False
    has_certificate: bool = False
    """Whether the instrument was calibrated one interval before the plan's start date."""
    deactivation_day: int | None = None

    due_day: int
    """When cycle 0 is due. Clamping to a month's end can make it up to 3 days earlier."""
    past_cycle_count: int = 0
    routine_minutes: int = 30
    routine_parts: Sequence[Part] = ()
    routine_tools: Sequence[str] = ()
    outcomes: Mapping[int, Work | Cancellation] = field(default_factory=dict)
    """By cycle. A past cycle without an entry gets routine work."""
    events: Mapping[int, EventSpec] = field(default_factory=dict)
    """By the cycle during whose order the event was recorded."""
    has_failed_send: bool = False
    """Whether the e-mail of cycle 0 failed."""


@dataclass(frozen=True)
class ChangeSpec:
    change_day: int
    object_code: str
    kind: ChangeKind
    old_value: str
    new_value: str


@dataclass(frozen=True, kw_only=True)
class SelectionSpec:
    types: Sequence[ObjectType] = ()
    statuses: Sequence[ObjectStatus] = ()
    location_code: str | None = None
    due_window: str = "any"
    sort: str = "name"


@dataclass(frozen=True, kw_only=True)
class AttachmentSpec:
    name: str
    source_name: str
    """A file in `data/files`. An SVG file becomes a photo, and an HTML file a PDF."""
    object_code: str
    parent_type: AttachmentParentType = AttachmentParentType.OBJECT
    """Selects the object, its order in progress, or its event with `event_description`."""
    event_description: str = ""
