from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from accounts.models import User
from households.models import Role
from households.selectors import list_members_of_user
from privacy.deletion import delete_account, delete_child, delete_household


@dataclass(frozen=True)
class DeletionTarget:
    """One choice on the deletion page."""

    label: str
    description: str
    delete: Callable[[], None]


def list_deletion_targets(user: User) -> dict[str, DeletionTarget]:
    """Return everything that `user` may delete, by form value."""
    targets = {}
    for member in list_members_of_user(user).filter(role=Role.OWNER):
        household = member.household
        for child in household.children.all():
            targets[f"child:{child.id}"] = DeletionTarget(
                f"Child: {child.nickname}",
                f"Their profile, schedule, tablet and history in {household.name}.",
                partial(delete_child, child),
            )
        targets[f"household:{household.id}"] = DeletionTarget(
            f"Household: {household.name}",
            "All of its children and history, for every parent in it. Your account stays.",
            partial(delete_household, household.id),
        )
    targets["account"] = DeletionTarget(
        "My whole account",
        "Your e-mail address and every household you own. You leave the ones you've joined.",
        partial(delete_account, user),
    )
    return targets
