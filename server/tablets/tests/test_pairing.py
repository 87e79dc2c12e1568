import re
from datetime import timedelta
from functools import partial
from typing import Any
from unittest.mock import Mock

import pytest
from time_machine import TimeMachineFixture

from accounts.models import User
from households.models import Child
from tablets.models import Pairing, Tablet
from tablets.tasks import delete_expired_pairings
from testing.bodies import DEVICE_INFO, build_report, build_session
from testing.clients import ApiClient, create_parent_client, get_error
from testing.concurrency import run_concurrently
from testing.factories import ChildFactory

Offer = dict[str, str]


def request_offer(client: ApiClient) -> Any:
    return client.post("/pairings", DEVICE_INFO).json()


def claim_code(client: ApiClient, code: str, child: Child, **options: Any) -> Any:
    return client.post("/pairings/claim", {"code": code, "childId": str(child.id), **options})


def exchange_secret(offer: Offer) -> Any:
    return ApiClient().post("/pairings/exchange", {"secret": offer["secret"]}).json()


@pytest.fixture
def offer(anonymous_client: ApiClient) -> Any:
    return request_offer(anonymous_client)


def test_code_has_six_unambiguous_characters_and_lasts_ten_minutes(offer: Offer) -> None:
    assert re.fullmatch("[^01258BILOSZa-z]{6}", offer["code"])
    assert offer["expiresAt"] == "2027-06-16T12:10:00.000Z"


def test_code_and_secret_are_not_stored(offer: Offer) -> None:
    stored_row = str(Pairing.objects.values().get())

    assert f"'{offer['code']}'" not in stored_row
    assert offer["secret"] not in stored_row


def test_a_code_in_use_is_not_issued_again(
    offer: Offer, anonymous_client: ApiClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    generate_code = Mock(side_effect=[offer["code"], "FRESH4"])
    monkeypatch.setattr("tablets.pairing.get_random_string", generate_code)

    assert request_offer(anonymous_client)["code"] == "FRESH4"


def test_exchange_is_pending_before_the_claim(offer: Offer) -> None:
    assert exchange_secret(offer) == {"status": "pending", "credentials": None}


def test_exchange_gives_a_working_token_after_the_claim(
    offer: Offer, child: Child, owner_client: ApiClient
) -> None:
    paired_child = claim_code(owner_client, offer["code"], child).json()

    token = exchange_secret(offer)["credentials"]["deviceToken"]

    config = ApiClient(token).get("/tablet/config").json()
    assert (config["deviceId"], config["mode"]) == (paired_child["tablet"]["id"], "paired")


def test_exchange_can_be_retried_after_the_code_expired(
    offer: Offer, child: Child, owner_client: ApiClient, time_machine: TimeMachineFixture
) -> None:
    claim_code(owner_client, offer["code"], child)
    lost_reply = exchange_secret(offer)
    time_machine.shift(timedelta(hours=1))

    assert exchange_secret(offer) == lost_reply


def test_secret_stops_working_after_a_day(
    offer: Offer, child: Child, owner_client: ApiClient, time_machine: TimeMachineFixture
) -> None:
    claim_code(owner_client, offer["code"], child)
    time_machine.shift(timedelta(hours=25))

    assert exchange_secret(offer) == {"status": "expired", "credentials": None}


def test_secret_does_not_reach_a_replacement_tablet(
    offer: Offer, child: Child, owner_client: ApiClient
) -> None:
    claim_code(owner_client, offer["code"], child)
    claim_code(owner_client, request_offer(ApiClient())["code"], child, replaceTablet=True)

    assert exchange_secret(offer)["status"] == "expired"


def test_an_unclaimed_code_expires(
    offer: Offer, child: Child, owner_client: ApiClient, time_machine: TimeMachineFixture
) -> None:
    time_machine.shift(timedelta(minutes=10))

    assert get_error(claim_code(owner_client, offer["code"], child)) == (400, "pairingCodeExpired")
    assert exchange_secret(offer)["status"] == "expired"


def test_accepts_lower_case_spaces_and_hyphens(
    offer: Offer, child: Child, owner_client: ApiClient
) -> None:
    typed_code = f" {offer['code'][:3]} - {offer['code'][3:]} ".lower()

    assert claim_code(owner_client, typed_code, child).status_code == 200


def test_rejects_an_unknown_code(child: Child, owner_client: ApiClient) -> None:
    assert get_error(claim_code(owner_client, "000000", child)) == (400, "pairingCodeInvalid")


def test_throttles_guessing(offer: Offer, child: Child, owner_client: ApiClient) -> None:
    for _ in range(20):
        claim_code(owner_client, "000000", child)

    assert get_error(claim_code(owner_client, offer["code"], child)) == (429, "throttled")


@pytest.mark.usefixtures("lapsed_membership")
def test_claim_needs_a_membership(offer: Offer, child: Child, owner_client: ApiClient) -> None:
    assert get_error(claim_code(owner_client, offer["code"], child)) == (403, "membershipRequired")


@pytest.mark.usefixtures("tablet")
def test_code_stays_usable_until_a_replacement_is_confirmed(
    offer: Offer, child: Child, owner_client: ApiClient
) -> None:
    assert get_error(claim_code(owner_client, offer["code"], child)) == (409, "tabletExists")
    assert claim_code(owner_client, offer["code"], child, replaceTablet=True).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_claims_pair_one_child(offer: Offer) -> None:
    claims = [
        partial(claim_code, create_parent_client(child.household.owner), offer["code"], child)
        for child in ChildFactory.create_batch(4)
    ]

    responses = run_concurrently(claims)

    assert [response.json().get("code") for response in responses].count("pairingCodeUsed") == 3
    assert Tablet.objects.count() == 1


def test_exchange_revokes_the_parent_token_on_the_tablet(
    owner: User, child: Child, owner_client: ApiClient
) -> None:
    client_on_tablet = create_parent_client(owner)
    offer = request_offer(client_on_tablet)
    claim_code(owner_client, offer["code"], child)

    exchange_secret(offer)

    assert get_error(client_on_tablet.get("/me")) == (401, "invalidToken")
    assert owner_client.get("/me").status_code == 200


def test_an_abandoned_pairing_revokes_nothing(owner_client: ApiClient) -> None:
    exchange_secret(request_offer(owner_client))

    assert owner_client.get("/me").status_code == 200


class TestSingleModeTablet:
    @pytest.fixture
    def device_client(self, child: Child, coparent_client: ApiClient) -> ApiClient:
        credentials = coparent_client.post(f"/children/{child.id}/tablet", DEVICE_INFO).json()
        return ApiClient(credentials["deviceToken"])

    @pytest.fixture
    def offer(self, device_client: ApiClient) -> Any:
        return request_offer(device_client)

    def test_keeps_its_session_when_paired_for_its_own_child(
        self, offer: Offer, child: Child, device_client: ApiClient, owner_client: ApiClient
    ) -> None:
        device_client.post("/tablet/report", build_report(session=build_session()))

        claim_code(owner_client, offer["code"], child)

        assert exchange_secret(offer)["credentials"]["deviceToken"] == device_client.token
        dashboard = owner_client.get(f"/children/{child.id}/dashboard").json()
        assert dashboard["child"]["tablet"]["mode"] == "paired"
        assert dashboard["session"] == build_session()

    def test_loses_the_parent_token_that_registered_it(
        self, offer: Offer, child: Child, coparent_client: ApiClient, owner_client: ApiClient
    ) -> None:
        claim_code(owner_client, offer["code"], child)

        exchange_secret(offer)

        assert get_error(coparent_client.get("/me")) == (401, "invalidToken")

    def test_leaves_its_previous_child_when_paired_for_another(
        self, offer: Offer, child: Child, owner_client: ApiClient
    ) -> None:
        sibling = ChildFactory.create(household=child.household)
        claim_code(owner_client, offer["code"], sibling)

        exchange_secret(offer)

        assert Tablet.objects.get().child == sibling


@pytest.mark.usefixtures("offer")
def test_the_job_deletes_only_pairings_past_their_grace_period(
    anonymous_client: ApiClient, time_machine: TimeMachineFixture
) -> None:
    time_machine.shift(timedelta(hours=25))
    current_offer = request_offer(anonymous_client)

    delete_expired_pairings()

    assert Pairing.objects.count() == 1
    assert exchange_secret(current_offer)["status"] == "pending"
