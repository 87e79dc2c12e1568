"""Shared fixtures: a household with an owner, a co-parent, a child and a paired tablet."""

import socket
from collections.abc import Iterator
from pathlib import Path
from uuid import uuid4

import pytest
from pytest_django import Settings
from time_machine import TimeMachineFixture

from accounts.models import User
from common.redis import build_redis_key, get_redis_client
from dev.memberships import set_membership
from households.models import Child, Household
from memberships.models import MembershipStatus, Plan
from tablets.models import Tablet
from testing.clients import ApiClient, create_parent_client, create_tablet_client
from testing.clock import START_TIME
from testing.factories import ChildFactory, HouseholdFactory, MemberFactory, TabletFactory


@pytest.fixture(autouse=True)
def freeze_time(time_machine: TimeMachineFixture) -> None:
    time_machine.move_to(START_TIME, tick=False)


@pytest.fixture(autouse=True)
def isolate_redis_keys(settings: Settings) -> Iterator[None]:
    settings.REDIS_KEY_PREFIX = f"test-{uuid4()}"
    client, key_pattern = get_redis_client(), build_redis_key("*")
    yield
    for key in client.scan_iter(key_pattern):
        client.delete(key)


@pytest.fixture(autouse=True)
def isolate_file_storage(settings: Settings, tmp_path: Path) -> None:
    settings.STORAGES = {"default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}}
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def closed_port() -> Iterator[int]:
    """A local port that this process holds and that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def redis_outage(settings: Settings, closed_port: int) -> None:
    settings.REDIS_URL = f"redis://127.0.0.1:{closed_port}/0"
    layer = {**settings.CHANNEL_LAYERS["default"], "CONFIG": {"hosts": [settings.REDIS_URL]}}
    settings.CHANNEL_LAYERS = {"default": layer}


@pytest.fixture
def household(db: None) -> Household:
    return HouseholdFactory.create()


@pytest.fixture
def lapsed_membership(household: Household) -> None:
    set_membership(household_id=household.id, plan=Plan.TRIAL, status=MembershipStatus.EXPIRED)


@pytest.fixture
def owner(household: Household) -> User:
    return household.owner


@pytest.fixture
def coparent(household: Household) -> User:
    return MemberFactory.create(household=household).user


@pytest.fixture
def child(household: Household) -> Child:
    return ChildFactory.create(household=household)


@pytest.fixture
def tablet(child: Child) -> Tablet:
    return TabletFactory.create(child=child)


@pytest.fixture
def owner_client(owner: User) -> ApiClient:
    return create_parent_client(owner)


@pytest.fixture
def coparent_client(coparent: User) -> ApiClient:
    return create_parent_client(coparent)


@pytest.fixture
def tablet_client(tablet: Tablet) -> ApiClient:
    return create_tablet_client(tablet)


@pytest.fixture
def sibling_tablet_client(household: Household) -> ApiClient:
    """The tablet of another child in the same household."""
    return create_tablet_client(TabletFactory.create(child__household=household))


@pytest.fixture
def outsider_client(db: None) -> ApiClient:
    """The owner of another household."""
    return create_parent_client(HouseholdFactory.create().owner)


@pytest.fixture
def anonymous_client(db: None) -> ApiClient:
    return ApiClient()
