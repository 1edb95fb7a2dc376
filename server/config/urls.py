from django.urls import include, path

handler400 = "wrenchline.core.errors.render_bad_request"
handler404 = "wrenchline.core.errors.render_not_found"
handler500 = "wrenchline.core.errors.render_server_error"

urlpatterns = [
    path("", include("wrenchline.accounts.urls")),
    path("", include("wrenchline.codes.urls")),
    path("", include("wrenchline.presets.urls")),
    path("", include("wrenchline.plans.urls")),
    path("", include("wrenchline.orders.urls")),
    path("", include("wrenchline.events.urls")),
    path("", include("wrenchline.resources.urls")),
    path("", include("wrenchline.attachments.urls")),
    path("", include("wrenchline.selections.urls")),
    path("", include("wrenchline.generation.urls")),
    path("", include("wrenchline.lifecycle.urls")),
    path("", include("wrenchline.history.urls")),
    path("", include("wrenchline.delivery.urls")),
    path("", include("wrenchline.labels.urls")),
    path("", include("wrenchline.logbook.urls")),
    path("", include("wrenchline.reports.urls")),
    path("", include("wrenchline.imports.urls")),
    path("", include("wrenchline.sync.urls")),
    path("", include("wrenchline.diagnostics.urls")),
]
