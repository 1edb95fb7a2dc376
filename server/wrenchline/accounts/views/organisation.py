from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from wrenchline.accounts.serializers import OrganisationSerializer
from wrenchline.accounts.services.organisations import set_up_organisation
from wrenchline.core.permissions import RolePermission, check_role, get_organisation, get_user
from wrenchline.core.roles import ADMIN_ROLES, ALL_ROLES
from wrenchline.core.serializers import validate_input
from wrenchline.core.views import begin_request_write


class OrganisationView(APIView):
    allowed_roles = {"get": ALL_ROLES, "patch": ADMIN_ROLES}

    def get_permissions(self) -> list[BasePermission]:
        # `RolePermission` requires an organisation, which the caller of POST does not have yet.
        return [IsAuthenticated() if self.request.method == "POST" else RolePermission()]

    @extend_schema(responses=OrganisationSerializer)
    def get(self, request: Request) -> Response:
        return Response(OrganisationSerializer(get_organisation(request)).data)

    @extend_schema(request=OrganisationSerializer, responses={201: OrganisationSerializer})
    def post(self, request: Request) -> Response:
        check_role(get_user(request), ADMIN_ROLES)
        values = validate_input(OrganisationSerializer, request.data, request)
        organisation = set_up_organisation(admin=get_user(request), values=values)
        return Response(OrganisationSerializer(organisation).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=OrganisationSerializer, responses=OrganisationSerializer)
    def patch(self, request: Request) -> Response:
        organisation = get_organisation(request)
        serializer = OrganisationSerializer(organisation, data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        with begin_request_write(request) as write:
            # The row was read before the lock, and the response must match its `version`.
            organisation.refresh_from_db()
            write.update_record(organisation, **serializer.validated_data)
        return Response(serializer.data)
