from rest_framework.test import APIClient

from tests.factories import PASSWORD


def sign_in(email, password=PASSWORD):
    return APIClient().post("/auth/login", {"email": email, "password": password})


def refresh_session(refresh_token):
    return APIClient().post("/auth/refresh", {"refresh": refresh_token})


def get_profile(access_token):
    return APIClient().get("/me", headers={"Authorization": f"Bearer {access_token}"})
