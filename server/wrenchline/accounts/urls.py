from django.urls import path

from wrenchline.accounts.views import organisation, profile, sessions, users
from wrenchline.core.routers import RecordRouter

router = RecordRouter()
router.register("users", users.UserViewSet)

urlpatterns = [
    path("auth/login", sessions.SignInView.as_view()),
    path("auth/refresh", sessions.RefreshView.as_view()),
    path("auth/reset-request", sessions.ResetRequestView.as_view()),
    path("auth/reset-confirm", sessions.CodeConfirmationView.as_view()),
    path("me", profile.ProfileView.as_view()),
    path("me/password", profile.PasswordView.as_view()),
    path("organisation", organisation.OrganisationView.as_view()),
    *router.urls,
]
