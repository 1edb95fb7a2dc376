from django.urls import include, path

from config import urls as production_urls
from dev.server.views import AdminsView, OrganisationsView

handler404 = production_urls.handler404
handler500 = production_urls.handler500

urlpatterns = [
    path("dev/admins", AdminsView.as_view()),
    path("dev/organisations", OrganisationsView.as_view()),
    path("", include(production_urls)),
]
