import secrets
from datetime import timedelta
from typing import TypedDict

from accounts.models import ParentToken, User
from accounts.tokens import PARENT_TOKEN_PREFIX
from activity.models import Session
from activity.serializers import SessionReportSerializer
from common.clock import get_current_time
from common.hashing import hash_token
from households.models import Child, Household, Member, Role
from memberships.models import Membership, MembershipStatus, Plan
from schedules.models import Schedule, build_default_bedtimes
from tablets.models import Platform, Tablet, TabletMode
from tablets.tokens import issue_device_token
from testing.bodies import build_session
from testing.workload.history import insert_history
from testing.workload.scenario import build_email

BATCH_SIZE = 2000
# A bedtime would refuse the commands of a run in the evening.
NO_BEDTIMES = dict.fromkeys(build_default_bedtimes())


class PairedHousehold(TypedDict):
    user: dict[str, str]
    parentToken: str
    deviceToken: str
    childId: str


def create_fleet(household_count: int) -> list[PairedHousehold]:
    """Create paying households, each with a parent and a paired tablet that has reported today."""
    expires_at = get_current_time() + timedelta(days=30)
    users = [User(email=build_email()) for _ in range(household_count)]
    tokens = [PARENT_TOKEN_PREFIX + secrets.token_urlsafe(32) for _ in users]
    households = [Household(owner=user, name="Home") for user in users]
    children = [Child(household=household, nickname="Mia", age=7) for household in households]
    tablets = [
        Tablet(child=child, mode=TabletMode.PAIRED, platform=Platform.ANDROID, time_zone="UTC")
        for child in children
    ]

    User.objects.bulk_create(users, BATCH_SIZE)
    ParentToken.objects.bulk_create(
        (
            ParentToken(user=user, token_hash=hash_token(token))
            for user, token in zip(users, tokens, strict=True)
        ),
        BATCH_SIZE,
    )
    Household.objects.bulk_create(households, BATCH_SIZE)
    Member.objects.bulk_create(
        (Member(household=item, user=item.owner, role=Role.OWNER) for item in households),
        BATCH_SIZE,
    )
    Membership.objects.bulk_create(
        (
            Membership(
                household=household,
                plan=Plan.MONTHLY,
                status=MembershipStatus.ACTIVE,
                expires_at=expires_at,
            )
            for household in households
        ),
        BATCH_SIZE,
    )
    Child.objects.bulk_create(children, BATCH_SIZE)
    Schedule.objects.bulk_create(
        (Schedule(child=child, time_zone="UTC", bedtimes=NO_BEDTIMES) for child in children),
        BATCH_SIZE,
    )
    Tablet.objects.bulk_create(tablets, BATCH_SIZE)
    session_values = SessionReportSerializer.parse(build_session(sequence=0))
    Session.objects.bulk_create(
        (Session(tablet=tablet, **session_values) for tablet in tablets), BATCH_SIZE
    )
    insert_history([tablet.id for tablet in tablets], day_count=1)

    return [
        {
            "user": {"id": str(user.id), "email": user.email},
            "parentToken": token,
            "deviceToken": issue_device_token(tablet),
            "childId": str(tablet.child_id),
        }
        for user, token, tablet in zip(users, tokens, tablets, strict=True)
    ]
