import uuid
from datetime import date, datetime
from typing import ClassVar, TypeVar
from zoneinfo import ZoneInfo

from django.db import models
from django.utils import timezone

from wrenchline.core.limits import MAX_NAME_LENGTH


class Organisation(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    time_zone = models.CharField(max_length=64)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    version = models.BigIntegerField(default=0, editable=False)

    def __str__(self) -> str:
        return self.name

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.time_zone)).date()

    def get_today(self) -> date:
        return self.get_local_date(timezone.now())


class OrganisationCounter(models.Model):
    """The row that every write transaction of one organisation locks and increments."""

    organisation = models.OneToOneField(
        Organisation, primary_key=True, on_delete=models.PROTECT, related_name="+"
    )
    version = models.BigIntegerField(default=0)
    # Part of every sync cursor. Renewing it makes each phone rebuild its replica.
    epoch = models.UUIDField(default=uuid.uuid4)

    def __str__(self) -> str:
        return f"version {self.version}"


class VersionedModel(models.Model):
    """A record that phones replicate. Save and delete it through a `WriteTransaction`."""

    table_name: ClassVar[str]
    """The key of this model's rows in `GET /sync/changes`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    organisation = models.ForeignKey(
        Organisation, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    version = models.BigIntegerField(default=0, editable=False)

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["organisation", "version", "id"], name="%(class)s_sync")]

    def is_referenced(self) -> bool:
        """Return whether a row prevents deletion. `ProtectedError` would load all such rows."""
        return any(
            relation.field.model._default_manager.filter(**{relation.field.name: self}).exists()
            for relation in self._meta.get_fields(include_hidden=True)
            if isinstance(relation, models.ManyToOneRel) and relation.on_delete is models.PROTECT
        )


RecordT = TypeVar("RecordT", bound=VersionedModel)


class Tombstone(VersionedModel):
    """Marks a deleted record. Clients choose record ids, so two tables can hold the same one."""

    table_name = "tombstones"

    table = models.CharField(max_length=32)
    record_id = models.UUIDField(db_index=True)

    def __str__(self) -> str:
        return f"{self.table} {self.record_id}"


class RateCounter(models.Model):
    """The attempts of one subject in the current window of a `RateLimit`."""

    key = models.CharField(primary_key=True, max_length=64)
    attempt_count = models.PositiveIntegerField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.attempt_count} attempts until {self.expires_at}"
