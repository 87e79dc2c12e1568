from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from access.callers import get_parent_token
from accounts.models import CodePurpose
from accounts.serializers import (
    CodeRequestSerializer,
    SignInRequestSerializer,
    SignInResultSerializer,
)
from accounts.services import request_code, sign_in
from common.rate_limits import get_client_address
from common.views import PublicView


class SignInCodeView(PublicView):
    @extend_schema(
        operation_id="requestSignInCode", request=CodeRequestSerializer, responses={202: None}
    )
    def post(self, request: Request) -> Response:
        """E-mail a sign-in code. The reply does not reveal whether the account exists."""
        request_code(
            **CodeRequestSerializer.parse(request.data),
            purpose=CodePurpose.SIGN_IN,
            client_address=get_client_address(request),
        )
        return Response(status=status.HTTP_202_ACCEPTED)


class SignInView(PublicView):
    @extend_schema(
        operation_id="signIn",
        request=SignInRequestSerializer,
        responses={201: SignInResultSerializer},
    )
    def post(self, request: Request) -> Response:
        """Exchange a sign-in code for a parent token."""
        user, token = sign_in(
            **SignInRequestSerializer.parse(request.data),
            client_address=get_client_address(request),
        )
        result = SignInResultSerializer.serialize({"token": token, "user": user})
        return Response(result, status=status.HTTP_201_CREATED)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Revoke the calling parent token and close its sockets."""
        get_parent_token(request).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
