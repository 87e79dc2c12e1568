"""The socket's close codes and the channel-layer groups that its consumer joins."""

from enum import IntEnum
from uuid import UUID


class CloseCode(IntEnum):
    # The token is missing, invalid or revoked.
    UNAUTHENTICATED = 4401
    # The parent lost a household. The token still works, so the client reconnects.
    ACCESS_CHANGED = 4403


def get_tablet_group(tablet_id: UUID) -> str:
    return f"tablet.{tablet_id}"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_token_group(token_id: UUID) -> str:
    return f"token.{token_id}"
