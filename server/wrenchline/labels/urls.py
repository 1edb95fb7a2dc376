from django.urls import path

from wrenchline.labels.views import LabelsView

urlpatterns = [path("objects/labels", LabelsView.as_view())]
