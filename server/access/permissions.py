from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from accounts.models import ParentToken
from tablets.models import Tablet


class IsParent(BasePermission):
    def has_permission(self, request: Request, view: object) -> bool:
        return isinstance(request.auth, ParentToken)


class IsTablet(BasePermission):
    def has_permission(self, request: Request, view: object) -> bool:
        return isinstance(request.auth, Tablet)
