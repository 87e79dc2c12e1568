from datetime import timedelta
from uuid import uuid4

from factory import declarations as factory
from factory.django import DjangoModelFactory

from accounts.models import User
from activity.models import ActivityEntry, ActivityKind, LearningEvent, SessionState
from commands.models import Command, CommandType
from common.clock import get_current_time
from households.models import Child, Household, Member, Role
from memberships.models import Membership, MembershipStatus, Plan
from schedules.models import Schedule
from tablets.models import Platform, Tablet, TabletMode


class UserFactory(DjangoModelFactory[User]):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"parent{index}@example.com")


class MemberFactory(DjangoModelFactory[Member]):
    class Meta:
        model = Member

    user = factory.SubFactory(UserFactory)
    role = Role.COPARENT


class MembershipFactory(DjangoModelFactory[Membership]):
    class Meta:
        model = Membership

    plan = Plan.TRIAL
    status = MembershipStatus.ACTIVE
    expires_at = factory.LazyFunction(lambda: get_current_time() + timedelta(days=7))
    trial_ends_at = factory.SelfAttribute("expires_at")


class HouseholdFactory(DjangoModelFactory[Household]):
    class Meta:
        model = Household
        skip_postgeneration_save = True

    name = "The Okafors"
    owner = factory.SubFactory(UserFactory)
    membership = factory.RelatedFactory(MembershipFactory, "household")
    owner_member = factory.RelatedFactory(
        MemberFactory, "household", user=factory.SelfAttribute("household.owner"), role=Role.OWNER
    )


class ScheduleFactory(DjangoModelFactory[Schedule]):
    class Meta:
        model = Schedule

    time_zone = "Europe/London"


class ChildFactory(DjangoModelFactory[Child]):
    class Meta:
        model = Child
        skip_postgeneration_save = True

    household = factory.SubFactory(HouseholdFactory)
    nickname = "Mia"
    age = 7
    schedule = factory.RelatedFactory(ScheduleFactory, "child")


class TabletFactory(DjangoModelFactory[Tablet]):
    class Meta:
        model = Tablet

    child = factory.SubFactory(ChildFactory)
    mode = TabletMode.PAIRED
    platform = Platform.ANDROID
    time_zone = "Europe/London"


class CommandFactory(DjangoModelFactory[Command]):
    class Meta:
        model = Command

    id = factory.LazyFunction(uuid4)
    tablet = factory.SubFactory(TabletFactory)
    child = factory.SelfAttribute("tablet.child")
    sender = factory.SelfAttribute("child.household.owner")
    type = CommandType.RESUME


class ActivityEntryFactory(DjangoModelFactory[ActivityEntry]):
    class Meta:
        model = ActivityEntry

    id = factory.LazyFunction(uuid4)
    sequence = factory.Sequence(int)
    kind = ActivityKind.RESUME
    at = factory.LazyFunction(get_current_time)
    state = SessionState.PLAYING
    is_screen_on = True


class LearningEventFactory(DjangoModelFactory[LearningEvent]):
    class Meta:
        model = LearningEvent

    id = factory.LazyFunction(uuid4)
    lesson_id = "moon-phases"
    correct = True
    completed_at = factory.LazyFunction(get_current_time)
