"""Typed access to the caller that a view's permission class admitted."""

from typing import cast

from rest_framework.request import Request

from accounts.models import ParentToken, User
from tablets.models import Tablet


def get_parent_token(request: Request) -> ParentToken:
    return cast(ParentToken, request.auth)


def get_user(request: Request) -> User:
    return get_parent_token(request).user


def get_tablet(request: Request) -> Tablet:
    return cast(Tablet, request.auth)
