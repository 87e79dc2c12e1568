"""Permanent deletion. Signals close the affected sockets and delete export files."""

from uuid import UUID

from django.db import transaction

from accounts.models import OneTimeCode, User
from common.tasks import send_notice_email
from family.models import Invite
from households.locks import lock_household, lock_households_of_user
from households.models import Child, Household, Member, Role
from privacy.emails import build_household_deletion_email
from privacy.models import Export
from realtime.publishing import notify_households, notify_parents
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
    delete_households([lock_household(household_id).id])


@transaction.atomic
def delete_account(user: User) -> None:
    """Delete the user, the households that they own and every copy of their address."""
    users = User.objects.filter(pk=user.pk)
    # `create_household` takes the same lock.
    users.select_for_update(no_key=True).first()
    households = lock_households_of_user(user.id)
    coparented_ids = [household.id for household in households if household.owner_id != user.id]
    delete_households([household.id for household in households if household.owner_id == user.id])
    Export.objects.filter(household__in=coparented_ids).delete()
    Invite.objects.filter(email=user.email).delete()
    OneTimeCode.objects.filter(email=user.email).delete()
    users.delete()
    notify_households(coparented_ids)


def delete_households(household_ids: list[UUID]) -> None:
    """The households must be locked."""
    coparents = Member.objects.filter(household__in=household_ids, role=Role.COPARENT)
    notices = list(coparents.values_list("user__email", "household__name"))
    children = Child.objects.filter(household__in=household_ids)
    delete_children(list(children.values_list("pk", flat=True)))
    Household.objects.filter(pk__in=household_ids).delete()

    def queue_notices() -> None:
        for recipient, household_name in notices:
            content = build_household_deletion_email(household_name=household_name)
            send_notice_email.delay(recipient, content)

    transaction.on_commit(queue_notices, robust=True)


def delete_children(child_ids: list[UUID]) -> None:
    """Wait for writers first: a row that one inserted during the cascade would abort it."""
    children = Child.objects.filter(pk__in=child_ids)
    list(children.select_for_update(no_key=True))
    delete_tablets(child_ids)
    children.delete()
