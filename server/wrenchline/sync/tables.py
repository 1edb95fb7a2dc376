"""Which rows and fields of each table a user's replica holds."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from django.db.models import Q

from wrenchline.accounts.models import User
from wrenchline.accounts.serializers import UserSerializer, redact_user
from wrenchline.attachments.serializers import AttachmentSerializer
from wrenchline.codes.serializers import CodeSerializer
from wrenchline.core.models import Organisation, VersionedModel
from wrenchline.core.roles import ALL_ROLES, PLANNING_ROLES, Role
from wrenchline.core.rows import Row
from wrenchline.core.serializers import RecordSerializer
from wrenchline.events.serializers import EventSerializer
from wrenchline.objects.serializers import MaintenanceObjectSerializer, ObjectChangeSerializer
from wrenchline.orders.serializers import WorkOrderSerializer
from wrenchline.plans.serializers import MaintenancePlanSerializer
from wrenchline.presets.serializers import PrinterPresetSerializer, RecipientGroupSerializer
from wrenchline.reports.serializers import ReportTemplateSerializer
from wrenchline.resources.serializers import ResourceSerializer
from wrenchline.selections.serializers import SavedSelectionSerializer
from wrenchline.sync.window import (
    match_recent_attachments,
    match_recent_changes,
    match_recent_events,
    match_recent_orders,
    match_recent_resources,
)


@dataclass(frozen=True)
class ReplicatedTable:
    serializer_class: type[RecordSerializer[Any]]
    roles: frozenset[Role] = ALL_ROLES
    owner_field: str | None = None
    """If set, a user receives only the rows in which this field names them."""
    build_recency_condition: Callable[[Organisation], Q] | None = None
    """Selects the rows that a first sync includes. If None, it includes every row."""
    redact_row: Callable[[Row, User], Row] | None = None

    @property
    def model(self) -> type[VersionedModel]:
        model: type[VersionedModel] = self.serializer_class.Meta.model
        return model


TABLES = [
    ReplicatedTable(UserSerializer, redact_row=redact_user),
    ReplicatedTable(MaintenanceObjectSerializer),
    ReplicatedTable(ObjectChangeSerializer, build_recency_condition=match_recent_changes),
    ReplicatedTable(CodeSerializer),
    ReplicatedTable(RecipientGroupSerializer),
    ReplicatedTable(PrinterPresetSerializer),
    ReplicatedTable(SavedSelectionSerializer, owner_field="user"),
    ReplicatedTable(MaintenancePlanSerializer),
    ReplicatedTable(WorkOrderSerializer, build_recency_condition=match_recent_orders),
    ReplicatedTable(EventSerializer, build_recency_condition=match_recent_events),
    ReplicatedTable(ResourceSerializer, build_recency_condition=match_recent_resources),
    ReplicatedTable(AttachmentSerializer, build_recency_condition=match_recent_attachments),
    ReplicatedTable(ReportTemplateSerializer, roles=PLANNING_ROLES),
]
