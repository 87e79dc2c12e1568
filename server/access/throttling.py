from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from accounts.models import ParentToken
from common.rate_limits import enforce_rate_limit_if_available
from tablets.models import Tablet


class WriteThrottle(BaseThrottle):
    """Limits each caller's writes. It fails open, so that they keep working without Redis."""

    def allow_request(self, request: Request, view: object) -> bool:
        if request.method in SAFE_METHODS:
            return True
        if isinstance(request.auth, Tablet):
            enforce_rate_limit_if_available("write_per_tablet", str(request.auth.id))
        elif isinstance(request.auth, ParentToken):
            enforce_rate_limit_if_available("write_per_user", str(request.auth.user_id))
        return True
