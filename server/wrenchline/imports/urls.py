from django.urls import path

from wrenchline.imports import views

urlpatterns = [
    path("imports", views.ImportUploadView.as_view()),
    path("imports/template", views.ImportTemplateView.as_view()),
    path("imports/<uuid:id>/preview", views.ImportPreviewView.as_view()),
    path("imports/<uuid:id>/commit", views.ImportCommitView.as_view()),
]
