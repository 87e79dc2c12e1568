from uuid import uuid4

import pytest

from households.models import Child, Household
from tablets.models import Tablet
from testing.bodies import DEVICE_INFO
from testing.clients import ApiClient, create_parent_client, create_tablet_client, get_error
from testing.factories import ChildFactory

REPLACEMENT = {**DEVICE_INFO, "replaceTablet": True}


@pytest.fixture
def unknown_tablet_client(db: None) -> ApiClient:
    """A tablet that was paired after the backup from which the database was restored."""
    return create_tablet_client(Tablet(id=uuid4()))


def test_an_unknown_tablet_is_not_told_to_release_its_locks(
    unknown_tablet_client: ApiClient,
) -> None:
    assert get_error(unknown_tablet_client.get("/tablet/commands")) == (401, "invalidToken")


def test_an_unknown_tablet_can_pair_again(unknown_tablet_client: ApiClient) -> None:
    assert unknown_tablet_client.post("/pairings", DEVICE_INFO).status_code == 201


class TestParentTokenOnSingleModeTablet:
    """`owner_client` holds the token with which the tablet was registered."""

    @pytest.fixture(autouse=True)
    def path(self, child: Child, owner_client: ApiClient) -> str:
        path = f"/children/{child.id}/tablet"
        owner_client.post(path, DEVICE_INFO)
        return path

    def test_is_revoked_when_the_tablet_is_unpaired(
        self, owner_client: ApiClient, coparent_client: ApiClient, path: str
    ) -> None:
        coparent_client.delete(path)

        assert get_error(owner_client.get("/me")) == (401, "invalidToken")

    def test_is_revoked_when_another_device_replaces_the_tablet(
        self, owner_client: ApiClient, coparent_client: ApiClient, path: str
    ) -> None:
        coparent_client.post(path, REPLACEMENT)

        assert get_error(owner_client.get("/me")) == (401, "invalidToken")

    def test_is_kept_when_the_same_device_registers_again(
        self, owner_client: ApiClient, path: str
    ) -> None:
        owner_client.post(path, REPLACEMENT)

        assert owner_client.get("/me").status_code == 200

    def test_is_kept_while_the_device_serves_another_child(
        self, household: Household, owner_client: ApiClient, path: str
    ) -> None:
        sibling = ChildFactory.create(household=household)
        owner_client.post(f"/children/{sibling.id}/tablet", DEVICE_INFO)

        owner_client.delete(path)

        assert owner_client.get("/me").status_code == 200


def test_another_household_cannot_take_over_a_running_tablet(tablet_client: ApiClient) -> None:
    other_child = ChildFactory.create()
    code = tablet_client.post("/pairings", DEVICE_INFO).json()["code"]
    body = {"code": code, "childId": str(other_child.id)}

    response = create_parent_client(other_child.household.owner).post("/pairings/claim", body)

    assert get_error(response) == (400, "pairingCodeInvalid")
