from django.db.models.functions import Collate

from wrenchline.core.errors import RuleViolationError
from wrenchline.documents.field_work import MAX_ROW_COUNT, load_events, load_order_details
from wrenchline.documents.pdf import PdfSource, render_pdf
from wrenchline.logbook.entries import merge_entries
from wrenchline.logbook.scope import LogbookScope
from wrenchline.logbook.summary import summarise_orders
from wrenchline.objects.tree import get_location_paths
from wrenchline.plans.schedule import describe_schedule
from wrenchline.reports.records import NATURAL_COLLATION


def render_logbook(scope: LogbookScope) -> bytes:
    _check_size(scope)
    root, organisation = scope.root, scope.root.organisation
    orders = load_order_details(organisation, scope.select_orders().order_by("number"))
    events = load_events(scope.select_events())
    changes = scope.select_changes().select_related("object", "changed_by").order_by("kind")
    plans = scope.select_plans().select_related("object").order_by("title", "object__code")
    descendants = scope.select_objects().exclude(id=root.id)
    context = {
        "scope": scope,
        "root": root,
        "location": get_location_paths([root.id])[root.id],
        "today": organisation.get_today(),
        "descendants": descendants.order_by(Collate("code", NATURAL_COLLATION)),
        "plans": [(plan, describe_schedule(plan)) for plan in plans],
        "summary": summarise_orders(orders),
        "entries": merge_entries(organisation, orders=orders, events=events, changes=changes),
    }
    return render_pdf(
        PdfSource(
            template_name="logbook/logbook.html",
            organisation=organisation,
            title=f"Logbook {root.code} · {root.name}",
            context=context,
        )
    )


def _check_size(scope: LogbookScope) -> None:
    row_count = scope.count_rows()
    if row_count > MAX_ROW_COUNT:
        alternative = ", or leave out the objects inside" if scope.includes_subtree else ""
        raise RuleViolationError(
            f"This logbook would have {row_count:,} lines, and the limit is"
            f" {MAX_ROW_COUNT:,}. Choose a shorter date range{alternative}.",
            "logbook_too_large",
        )
