"""Moves and status changes. Each object's last change matches its row in `objects.csv`."""

from dev.demo.specs import ChangeSpec
from wrenchline.objects.models import ChangeKind

CHANGES = [
    ChangeSpec(-1325, "PV-01", ChangeKind.STATUS, "Active", "Out of service"),
    ChangeSpec(-1135, "PV-01", ChangeKind.MOVE, "Hall A", "Compressed air"),
    ChangeSpec(-1127, "PV-01", ChangeKind.STATUS, "Out of service", "Active"),
    ChangeSpec(-149, "CMP-03", ChangeKind.STATUS, "Active", "Retired"),
    ChangeSpec(-131, "TW-050", ChangeKind.STATUS, "Active", "Retired"),
    ChangeSpec(-99, "FLT-01", ChangeKind.STATUS, "Active", "Out of service"),
    ChangeSpec(-98, "FLT-02", ChangeKind.MOVE, "Hall A", "Warehouse"),
    ChangeSpec(-76, "FLT-01", ChangeKind.STATUS, "Out of service", "Active"),
    ChangeSpec(-38, "CMP-01", ChangeKind.MOVE, "Hall A", "Compressed air"),
    ChangeSpec(-11, "DRY-01", ChangeKind.STATUS, "Active", "Out of service"),
    ChangeSpec(-8, "PG-16", ChangeKind.STATUS, "Active", "Out of service"),
]
