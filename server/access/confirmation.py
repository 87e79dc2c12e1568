"""The fresh e-mailed code that deleting data and removing a member require."""

from rest_framework.request import Request

from access.callers import get_user
from accounts.codes import consume_code
from accounts.models import CodePurpose
from common.fields import CodeField
from common.rate_limits import enforce_rate_limit, get_client_address
from common.serializers import ApiSerializer


class ConfirmationSerializer(ApiSerializer):
    confirmationCode = CodeField(source="code")  # noqa: N815


def require_confirmation(request: Request) -> None:
    """Consume the code in the request's body. Call it after the access checks."""
    consume_confirmation_code(
        email=get_user(request).email,
        client_address=get_client_address(request),
        **ConfirmationSerializer.parse(request.data),
    )


def consume_confirmation_code(*, email: str, code: str, client_address: str) -> None:
    enforce_rate_limit("confirmation_per_address", client_address)
    consume_code(email=email, purpose=CodePurpose.CONFIRMATION, code=code)
