from django.urls import path

from wrenchline.sync.views import PullView, PushView

urlpatterns = [
    path("sync", PushView.as_view()),
    path("sync/changes", PullView.as_view()),
]
