from collections.abc import Sequence
from uuid import UUID

from wrenchline.core.models import Organisation
from wrenchline.delivery.photos import load_photos_by_order
from wrenchline.documents.field_work import load_events, load_order_details
from wrenchline.documents.pdf import PdfSource, render_pdf
from wrenchline.events.models import Event
from wrenchline.labels.qr_codes import build_qr_code_uri
from wrenchline.objects.tree import get_location_paths
from wrenchline.orders.models import WorkOrder


def render_orders(organisation: Organisation, order_ids: Sequence[UUID]) -> bytes:
    """Return one PDF of the orders, in the sequence of `order_ids`. Each starts on a new page."""
    all_details = load_order_details(organisation, WorkOrder.objects.filter(id__in=order_ids))
    all_details.sort(key=lambda details: order_ids.index(details.order.id))
    locations = get_location_paths({details.order.object_id for details in all_details})
    events = load_events(Event.objects.filter(work_order__in=order_ids))
    photos_by_order = load_photos_by_order(order_ids, events)
    sources = []
    for details in all_details:
        order = details.order
        context = {
            "details": details,
            "order": order,
            "location": locations[order.object_id],
            "qr_code_uri": build_qr_code_uri(order.object_id),
            "total_minutes": sum(resource.minutes or 0 for resource in details.resources),
            "events": [event for event in events if event.work_order_id == order.id],
            "photos": photos_by_order[order.id],
        }
        sources.append(
            PdfSource(
                template_name="delivery/order.html",
                organisation=organisation,
                title=f"Work order {order}",
                context=context,
            )
        )
    return render_pdf(*sources)
