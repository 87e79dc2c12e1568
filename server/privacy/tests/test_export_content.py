from accounts.models import ParentToken
from family.models import Invite
from households.models import Household
from privacy.exports import request_export
from privacy.models import Export
from privacy.tests.helpers import (
    PIN_HASH,
    PIN_SALT,
    STORE_ID,
    download_export,
    populate_household,
)
from testing.clients import ApiClient
from testing.factories import ChildFactory, HouseholdFactory


def test_the_file_has_only_the_households_own_rows(
    owner_client: ApiClient, household: Household
) -> None:
    populate_household(HouseholdFactory.create())
    populate_household(household)

    content = download_export(owner_client, household.exports.get()).json()

    assert content.pop("household")["id"] == str(household.id)
    assert {key: len(rows) for key, rows in content.items()} == {
        "members": 1,
        "purchases": 1,
        "children": 1,
        "activityEntries": 1,
        "learningEvents": 1,
        "commands": 1,
    }


def test_the_file_has_each_childs_schedule_and_session(
    owner_client: ApiClient, export: Export
) -> None:
    [child] = download_export(owner_client, export).json()["children"]

    assert (child["schedule"]["playMinutes"], child["session"]["state"]) == (30, "playing")


def test_a_child_without_a_tablet_is_exported(
    owner_client: ApiClient, household: Household
) -> None:
    ChildFactory.create(household=household, nickname='<b>"ميا" 🦋')

    [child] = download_export(owner_client, request_export(household.id)).json()["children"]

    assert (child["nickname"], child["tablet"], child["session"]) == ('<b>"ميا" 🦋', None, None)


def test_the_file_has_no_secret(owner_client: ApiClient, export: Export) -> None:
    token_hashes = [ParentToken.objects.get().token_hash, Invite.objects.get().token_hash]

    text = download_export(owner_client, export).text

    assert [value for value in (PIN_HASH, PIN_SALT, STORE_ID, *token_hashes) if value in text] == []
