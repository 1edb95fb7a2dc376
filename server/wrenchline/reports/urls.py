from django.urls import path

from wrenchline.core.routers import RecordRouter
from wrenchline.reports.views import CatalogueView, ExportView, RunView, TemplateViewSet

router = RecordRouter()
router.register("templates", TemplateViewSet)

urlpatterns = [
    path("reports/catalogue", CatalogueView.as_view()),
    path("reports/run", RunView.as_view()),
    path("reports/export", ExportView.as_view()),
    *router.urls,
]
