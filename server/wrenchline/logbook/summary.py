from collections.abc import Collection
from dataclasses import dataclass

from wrenchline.documents.field_work import OrderDetails
from wrenchline.orders.models import OrderStatus


@dataclass(frozen=True, kw_only=True)
class OrderSummary:
    on_time_count: int
    late_count: int
    overdue_count: int
    cancelled_count: int
    skipped_cycle_count: int
    failed_step_count: int
    """The number of orders with a failed step."""
    out_of_limit_count: int
    """The number of orders with a reading outside its limits."""

    @property
    def rated_count(self) -> int:
        """The number of orders, without the unfinished ones that can still be done on time."""
        return self.on_time_count + self.late_count + self.overdue_count + self.cancelled_count

    @property
    def on_time_percent(self) -> int | None:
        """Rounded down, so that 100 means every order."""
        return 100 * self.on_time_count // self.rated_count if self.rated_count else None


def summarise_orders(orders: Collection[OrderDetails]) -> OrderSummary:
    done_orders = [details for details in orders if details.order.status == OrderStatus.DONE]
    return OrderSummary(
        on_time_count=sum(details.delay_in_days == 0 for details in done_orders),
        late_count=sum(details.delay_in_days > 0 for details in done_orders),
        overdue_count=sum(details.delay_in_days > 0 for details in orders if details.is_unfinished),
        cancelled_count=sum(details.order.status == OrderStatus.CANCELLED for details in orders),
        skipped_cycle_count=sum(details.order.skipped_cycle_count for details in orders),
        failed_step_count=sum(details.order.has_failed_step for details in orders),
        out_of_limit_count=sum(details.order.has_out_of_limit for details in orders),
    )
