from django.db.models.functions import Lower

from wrenchline.core.roles import ADMIN_ROLES, ALL_ROLES
from wrenchline.core.transactions import WriteTransaction
from wrenchline.core.views import RecordViewSet
from wrenchline.presets import services
from wrenchline.presets.models import PrinterPreset, RecipientGroup
from wrenchline.presets.serializers import PrinterPresetSerializer, RecipientGroupSerializer

ROLES_BY_ACTION = {
    "list": ALL_ROLES,
    "retrieve": ALL_ROLES,
    "create": ADMIN_ROLES,
    "partial_update": ADMIN_ROLES,
    "destroy": ADMIN_ROLES,
}


class RecipientGroupViewSet(RecordViewSet[RecipientGroup]):
    queryset = RecipientGroup.objects.order_by(Lower("name"), "id")
    serializer_class = RecipientGroupSerializer
    allowed_roles = ROLES_BY_ACTION

    def delete_record(self, write: WriteTransaction, record: RecipientGroup) -> None:
        services.delete_recipient_group(write, group=record)


class PrinterViewSet(RecordViewSet[PrinterPreset]):
    queryset = PrinterPreset.objects.order_by(Lower("name"), "id")
    serializer_class = PrinterPresetSerializer
    allowed_roles = ROLES_BY_ACTION

    def delete_record(self, write: WriteTransaction, record: PrinterPreset) -> None:
        services.delete_printer(write, printer=record)
