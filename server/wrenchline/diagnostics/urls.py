from django.urls import path

from wrenchline.diagnostics.views import ErrorReportView, HealthView

urlpatterns = [
    path("diagnostics", ErrorReportView.as_view()),
    path("health", HealthView.as_view()),
]
