"""Drives an order through its transitions, for tests of what closing an order causes."""

from datetime import datetime

from tests.factories import CodeFactory
from wrenchline.core.transactions import begin_write
from wrenchline.orders import transitions
from wrenchline.orders.transitions import FieldEntry


def complete_order(order, device_time=None):
    """Start and complete `order`. An ISO `device_time` makes this a queued entry of that time."""
    codes = {"feedback_code": CodeFactory(organisation=order.organisation)}
    is_queued = device_time is not None
    with begin_write(order.organisation, user_id=None) as write:
        recorded_at = datetime.fromisoformat(device_time) if is_queued else write.now
        transitions.start_order(write, order, FieldEntry({}, recorded_at, is_queued))
        transitions.complete_order(write, order, FieldEntry(codes, recorded_at, is_queued))


def cancel_order(order):
    with begin_write(order.organisation, user_id=None) as write:
        entry = FieldEntry({"note": "Not needed"}, write.now, is_queued=False)
        transitions.cancel_order(write, order, entry)
