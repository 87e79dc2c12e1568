"""Device tokens are signed tablet ids.

Nothing secret is stored, and a removed tablet can be told apart from a forged token.
"""

from django.core.signing import BadSignature, Signer

from common.errors import ApiError, ErrorCode
from tablets.models import RemovedTablet, Tablet

DEVICE_TOKEN_PREFIX = "device_"  # noqa: S105


def create_signer() -> Signer:
    return Signer(salt="tablets.device-token", sep=".")


def issue_device_token(tablet: Tablet) -> str:
    return DEVICE_TOKEN_PREFIX + create_signer().sign(tablet.id.hex)


def authenticate_device_token(token: str) -> Tablet:
    try:
        tablet_id = create_signer().unsign(token.removeprefix(DEVICE_TOKEN_PREFIX))
        return Tablet.objects.select_related("child").get(pk=tablet_id)
    except BadSignature:
        raise ApiError(ErrorCode.INVALID_TOKEN) from None
    except Tablet.DoesNotExist:
        # `deviceRemoved` releases the locks, which a restored or empty database must not cause.
        is_removed = RemovedTablet.objects.filter(pk=tablet_id).exists()
        code = ErrorCode.DEVICE_REMOVED if is_removed else ErrorCode.INVALID_TOKEN
        raise ApiError(code) from None
