"""Routes that give each browser test its own accounts, so that tests can run in parallel."""

import secrets

from rest_framework import serializers, status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.demo.data.people import ALEX, JO, MORGAN, SAM
from dev.demo.loader import create_demo_organisation, create_empty_organisation, create_new_admin
from dev.demo.logins import PASSWORD, replace_domain
from wrenchline.core.serializers import ApiSerializer, validate_input

PEOPLE_BY_RESPONSE_KEY = {
    "admin": MORGAN,
    "planner": SAM,
    "technician": ALEX,
    "secondTechnician": JO,
}


def generate_email_domain() -> str:
    return f"{secrets.token_hex(4)}.example.com"


class OrganisationOptionsSerializer(ApiSerializer):
    demo = serializers.BooleanField(default=False)


class DevelopmentView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]


class AdminsView(DevelopmentView):
    def post(self, request: Request) -> Response:
        admin = create_new_admin(generate_email_domain())
        return Response({"email": admin.email, "password": PASSWORD}, status.HTTP_201_CREATED)


class OrganisationsView(DevelopmentView):
    def post(self, request: Request) -> Response:
        options = validate_input(OrganisationOptionsSerializer, request.data, request)
        email_domain = generate_email_domain()
        if options["demo"]:
            create_demo_organisation(email_domain)
        else:
            create_empty_organisation(email_domain)
        emails = {
            key: replace_domain(person.email, email_domain)
            for key, person in PEOPLE_BY_RESPONSE_KEY.items()
        }
        return Response({"password": PASSWORD, "emails": emails}, status.HTTP_201_CREATED)
