"""Closes sockets when their access ends. Signals also cover rows that a cascade deletes."""

from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import receiver

from accounts.models import ParentToken
from households.models import Member
from realtime.protocol import CloseCode, get_tablet_group, get_token_group, get_user_group
from realtime.publishing import (
    build_changed_message,
    close_sockets,
    notify_tablet,
    publish_message,
)
from tablets.models import Tablet


@receiver(post_delete, sender=ParentToken)
def close_token_sockets(instance: ParentToken, **kwargs: Any) -> None:
    close_sockets(get_token_group(instance.id), CloseCode.UNAUTHENTICATED)


@receiver(post_delete, sender=Tablet)
def close_tablet_sockets(instance: Tablet, **kwargs: Any) -> None:
    # The fetch gets `deviceRemoved`, which releases the tablet's locks at once.
    notify_tablet(instance.id)
    close_sockets(get_tablet_group(instance.id), CloseCode.UNAUTHENTICATED)


@receiver(post_delete, sender=Member)
def close_member_sockets(instance: Member, **kwargs: Any) -> None:
    group = get_user_group(instance.user_id)
    publish_message([group], build_changed_message(instance.household_id))
    close_sockets(group, CloseCode.ACCESS_CHANGED)
