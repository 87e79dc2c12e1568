from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from access.callers import get_user
from access.confirmation import ConfirmationSerializer, require_confirmation
from access.lookups import get_child, get_member
from access.roles import get_owned_household
from accounts.models import CodePurpose
from accounts.services import request_code
from common.rate_limits import get_client_address
from privacy.deletion import delete_account, delete_child, delete_household
from privacy.exports import create_download_url, request_export
from privacy.models import Export
from privacy.serializers import ExportLinkSerializer, ExportSerializer


class ConfirmationCodeView(APIView):
    @extend_schema(operation_id="requestConfirmationCode", request=None, responses={202: None})
    def post(self, request: Request) -> Response:
        """E-mail the caller the code that deleting data and removing a member require."""
        request_code(
            email=get_user(request).email,
            purpose=CodePurpose.CONFIRMATION,
            client_address=get_client_address(request),
        )
        return Response(status=status.HTTP_202_ACCEPTED)


class ExportListView(APIView):
    @extend_schema(operation_id="listExports", responses=ExportSerializer(many=True))
    def get(self, request: Request, household_id: UUID) -> Response:
        """List a household's unexpired exports, newest first."""
        exports = get_member(request, household_id).household.exports.filter_unexpired()
        return Response(ExportSerializer.serialize_many(exports.order_by("-created_at")))

    @extend_schema(operation_id="createExport", request=None, responses={202: ExportSerializer})
    def post(self, request: Request, household_id: UUID) -> Response:
        """Start an export of the household's data, or return the one that is being built."""
        export = request_export(get_member(request, household_id).household_id)
        return Response(ExportSerializer.serialize(export), status=status.HTTP_202_ACCEPTED)


class ExportLinkView(APIView):
    @extend_schema(operation_id="createExportLink", request=None, responses=ExportLinkSerializer)
    def post(self, request: Request, export_id: UUID) -> Response:
        """Return a download URL that is valid for 5 minutes while the caller is a member."""
        export = get_object_or_404(Export.objects.filter_unexpired(), pk=export_id)
        url = create_download_url(export=export, member=get_member(request, export.household_id))
        return Response(ExportLinkSerializer.serialize({"url": url}))


class ChildDeletionView(APIView):
    @extend_schema(
        operation_id="deleteChild", request=ConfirmationSerializer, responses={204: None}
    )
    def post(self, request: Request, child_id: UUID) -> Response:
        """Delete a child with its schedule, tablet and history. Owner only."""
        child = get_child(request, child_id)
        get_owned_household(request, child.household_id)
        require_confirmation(request)
        delete_child(child)
        return Response(status=status.HTTP_204_NO_CONTENT)


class HouseholdDeletionView(APIView):
    @extend_schema(
        operation_id="deleteHousehold", request=ConfirmationSerializer, responses={204: None}
    )
    def post(self, request: Request, household_id: UUID) -> Response:
        """Delete a household with all of its data. Owner only."""
        household = get_owned_household(request, household_id)
        require_confirmation(request)
        delete_household(household.id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountDeletionView(APIView):
    @extend_schema(
        operation_id="deleteAccount", request=ConfirmationSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Delete the caller's account and the households that they own."""
        require_confirmation(request)
        delete_account(get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
