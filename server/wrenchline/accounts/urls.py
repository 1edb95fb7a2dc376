from django.urls import path

from wrenchline.accounts import views

urlpatterns = [
    path("auth/login", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("organisation", views.OrganisationView.as_view()),
]
