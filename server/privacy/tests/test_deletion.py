from concurrent.futures import ThreadPoolExecutor
from functools import partial
from unittest.mock import Mock

import pytest
from django.apps import apps
from django.core.mail import EmailMessage
from django.db import transaction
from kombu.exceptions import OperationalError

from accounts.models import User
from commands.models import Command
from common.tasks import send_notice_email
from family.tests.invites import insert_invite
from households.locks import lock_child
from households.models import Child, Household
from privacy.deletion import delete_child, delete_household
from privacy.tests.helpers import (
    count_rows,
    create_child_with_history,
    list_stored_files,
    populate_household,
)
from tablets.services import lock_tablet
from testing import bodies
from testing.clients import ApiClient, get_error
from testing.concurrency import run_concurrently
from testing.confirmation import request_confirmation
from testing.database import wait_until_blocking
from testing.factories import ActivityEntryFactory, HouseholdFactory
from testing.mail import get_latest_code
from testing.queries import count_queries

DELETION_PATHS = [
    "/children/{child.id}/delete",
    "/households/{child.household_id}/delete",
    "/me/delete",
]


def test_the_sample_household_fills_every_household_table(household: Household) -> None:
    populate_household(household)

    empty_tables = {model.__name__ for model in apps.get_models()} - set(count_rows())

    assert empty_tables == {"OneTimeCode", "Pairing", "ParentToken", "RemovedTablet"}


def test_deleting_a_household_leaves_no_household_data(
    owner_client: ApiClient, household: Household
) -> None:
    populate_household(household)

    owner_client.post(f"/households/{household.id}/delete", request_confirmation(owner_client))

    assert count_rows() == {"User": 1, "ParentToken": 1, "RemovedTablet": 1}
    assert list_stored_files() == []


def test_deleting_an_account_leaves_no_personal_data(
    owner_client: ApiClient, owner: User, household: Household
) -> None:
    populate_household(household)
    populate_household(HouseholdFactory.create(owner=owner))
    owner_client.post("/auth/codes", {"email": owner.email})

    owner_client.post("/me/delete", request_confirmation(owner_client))

    assert (count_rows(), list_stored_files()) == ({"RemovedTablet": 2}, [])


def test_deleting_an_account_changes_no_other_household(
    outsider_client: ApiClient, household: Household
) -> None:
    populate_household(household)
    expected_counts = {**count_rows(), "User": 1, "Household": 1, "Member": 1, "Membership": 1}
    del expected_counts["ParentToken"]

    outsider_client.post("/me/delete", request_confirmation(outsider_client))

    assert (count_rows(), len(list_stored_files())) == (expected_counts, 1)


def test_deleting_a_coparents_account_removes_every_copy_of_the_address(
    coparent_client: ApiClient, coparent: User, household: Household
) -> None:
    populate_household(household)
    Command.objects.update(sender=coparent)
    other_household = HouseholdFactory.create()
    insert_invite(other_household, coparent.email)

    coparent_client.post("/me/delete", request_confirmation(coparent_client))

    assert Command.objects.get().sender is None
    assert (other_household.invites.count(), list_stored_files()) == (0, [])


def test_deleting_a_child_keeps_the_siblings_rows(
    owner_client: ApiClient, household: Household
) -> None:
    create_child_with_history(household)
    expected_counts = count_rows()
    child = create_child_with_history(household)
    owner_client.post(f"/households/{household.id}/exports")

    owner_client.post(f"/children/{child.id}/delete", request_confirmation(owner_client))

    assert (count_rows(), list_stored_files()) == ({**expected_counts, "RemovedTablet": 1}, [])


@pytest.mark.parametrize("path", DELETION_PATHS)
class TestEveryDeletion:
    @pytest.mark.usefixtures("lapsed_membership")
    def test_unpairs_the_tablet_without_a_membership(
        self, owner_client: ApiClient, tablet_client: ApiClient, child: Child, path: str
    ) -> None:
        owner_client.post(path.format(child=child), request_confirmation(owner_client))

        assert get_error(tablet_client.get("/tablet/config")) == (401, "deviceRemoved")

    def test_revokes_the_parent_token_on_a_single_mode_tablet(
        self, owner_client: ApiClient, coparent_client: ApiClient, child: Child, path: str
    ) -> None:
        coparent_client.post(f"/children/{child.id}/tablet", bodies.DEVICE_INFO)

        owner_client.post(path.format(child=child), request_confirmation(owner_client))

        assert coparent_client.get("/me").status_code == 401

    def test_rejects_a_sign_in_code(
        self, owner_client: ApiClient, owner: User, child: Child, path: str
    ) -> None:
        owner_client.post("/auth/codes", {"email": owner.email})

        response = owner_client.post(
            path.format(child=child), {"confirmationCode": get_latest_code()}
        )

        assert (get_error(response), Child.objects.count()) == ((400, "codeInvalid"), 1)


def test_a_code_confirms_one_deletion(owner_client: ApiClient, child: Child) -> None:
    body = request_confirmation(owner_client)
    owner_client.post(f"/children/{child.id}/delete", body)

    assert get_error(owner_client.post("/me/delete", body)) == (400, "codeInvalid")


def test_coparents_are_told_of_the_households_deletion(
    owner_client: ApiClient, coparent: User, mailoutbox: list[EmailMessage]
) -> None:
    owner_client.post("/me/delete", request_confirmation(owner_client))

    notices = [(message.to, message.subject) for message in mailoutbox[1:]]
    assert notices == [([coparent.email], "The Okafors was deleted from Lullwing")]


@pytest.mark.usefixtures("coparent")
def test_a_broker_outage_does_not_block_a_deletion(
    owner_client: ApiClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(send_notice_email, "delay", Mock(side_effect=OperationalError))

    response = owner_client.post("/me/delete", request_confirmation(owner_client))

    assert (response.status_code, Household.objects.count()) == (204, 0)


@pytest.mark.django_db(transaction=True)
def test_a_concurrent_report_does_not_abort_a_deletion(
    tablet_client: ApiClient, household: Household
) -> None:
    reports = [bodies.build_report(entries=[bodies.build_entry()]) for _ in range(3)]
    requests = [partial(tablet_client.post, "/tablet/report", report) for report in reports]

    run_concurrently([*requests, partial(delete_household, household.id)])

    assert count_rows() == {"User": 1, "RemovedTablet": 1}


@pytest.mark.django_db(transaction=True)
def test_a_concurrent_pin_change_does_not_deadlock_a_deletion(
    tablet_client: ApiClient, child: Child
) -> None:
    set_pin = partial(tablet_client.put, f"/children/{child.id}/pin", bodies.PIN)

    with ThreadPoolExecutor() as executor, transaction.atomic():
        lock_child(child.id)
        lock_tablet(child.tablet)
        pin_change = executor.submit(run_concurrently, [set_pin])
        wait_until_blocking()
        delete_child(child)

    assert get_error(pin_change.result()[0]) == (404, "notFound")


def test_the_query_count_does_not_grow_with_the_history(household: Household) -> None:
    create_child_with_history(household)
    larger_household = HouseholdFactory.create()
    ActivityEntryFactory.create_batch(120, child=create_child_with_history(larger_household))

    expected_count = count_queries(partial(delete_household, household.id))

    assert count_queries(partial(delete_household, larger_household.id)) == expected_count
