"""Permanent deletion. Signals close the affected sockets and delete export files."""

from uuid import UUID

from django.db import transaction

from accounts.models import OneTimeCode, User
from common.tasks import send_notice_email
from family.models import Invite
from family.services import remove_coparent
from households.locks import lock_household
from households.models import Child, Role
from privacy.emails import build_household_deletion_email
from privacy.models import Export
from realtime.publishing import notify_parents
from tablets.services import delete_tablets


@transaction.atomic
def delete_child(child: Child) -> None:
    """Delete the child, and the household's exports, which contain the child's data."""
    household = lock_household(child.household_id)
    delete_children([child.id])
    household.exports.all().delete()
    notify_parents(household_id=household.id)


@transaction.atomic
def delete_household(household_id: UUID) -> None:
    household = lock_household(household_id)
    coparents = household.members.filter(role=Role.COPARENT)
    recipients = list(coparents.values_list("user__email", flat=True))
    content = build_household_deletion_email(household_name=household.name)
    delete_children(list(household.children.values_list("pk", flat=True)))
    household.delete()

    def queue_notices() -> None:
        for recipient in recipients:
            send_notice_email.delay(recipient, content)

    transaction.on_commit(queue_notices, robust=True)


@transaction.atomic
def delete_account(user: User) -> None:
    """Delete the user, the households that they own and every copy of their address."""
    users = User.objects.filter(pk=user.pk)
    # `create_household` takes the same lock.
    users.select_for_update(no_key=True).first()
    for member in user.members.order_by("household_id"):
        if member.role == Role.OWNER:
            delete_household(member.household_id)
        else:
            remove_coparent(member)
            Export.objects.filter(household_id=member.household_id).delete()
    Invite.objects.filter(email=user.email).delete()
    OneTimeCode.objects.filter(email=user.email).delete()
    users.delete()


def delete_children(child_ids: list[UUID]) -> None:
    """Wait for writers first: a row that one inserted during the cascade would abort it."""
    children = Child.objects.filter(pk__in=child_ids)
    list(children.select_for_update(no_key=True))
    delete_tablets(child_ids)
    children.delete()
