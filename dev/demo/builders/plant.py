from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from dev.demo.specs import Person
from wrenchline.accounts.models import User
from wrenchline.codes.models import Code, CodeList
from wrenchline.core.models import RecordT, VersionedModel
from wrenchline.core.transactions import WriteTransaction
from wrenchline.objects.models import MaintenanceObject
from wrenchline.orders.steps import Reading
from wrenchline.presets.models import PrinterPreset, RecipientGroup

# The day offset at which the organisation was set up, before its oldest record.
SETUP_DAY = -1850


@dataclass
class Plant:
    """Collects the unsaved records of one organisation, with the lookups that builders share."""

    write: WriteTransaction
    today: date
    email_domain: str
    records: list[VersionedModel] = field(default_factory=list)
    users: dict[Person, User] = field(default_factory=dict)
    objects: dict[str, MaintenanceObject] = field(default_factory=dict)
    codes: dict[tuple[CodeList, str], Code] = field(default_factory=dict)
    recipient_groups: dict[str, RecipientGroup] = field(default_factory=dict)
    printers: dict[str, PrinterPreset] = field(default_factory=dict)
    latest_readings: dict[str, Reading] = field(default_factory=dict)
    """By step id."""
    random: Random = field(default_factory=lambda: Random(1))

    def add_record(self, record: RecordT) -> RecordT:
        record.organisation = self.write.organisation
        record.version = self.write.version
        self.records.append(record)
        return record

    def get_records(self, model: type[RecordT]) -> list[RecordT]:
        return [record for record in self.records if isinstance(record, model)]

    def insert_records(self) -> None:
        """Insert each model's records at once. PostgreSQL checks the foreign keys at commit."""
        for model in dict.fromkeys(type(record) for record in self.records):
            model._default_manager.bulk_create(self.get_records(model))

    def get_date(self, day_offset: int) -> date:
        return self.today + timedelta(days=day_offset)

    def get_instant(self, day: date, local_time: time) -> datetime:
        return datetime.combine(day, local_time, ZoneInfo(self.write.organisation.time_zone))

    def choose_start_time(self, day: date) -> datetime:
        """Return a random instant from 07:00 to 13:59 local time on `day`."""
        return self.get_instant(day, time(self.random.randint(7, 13), self.random.randrange(60)))
