from typing import Any
from unittest.mock import Mock

import pytest
from django.core import mail
from kombu.exceptions import OperationalError

from accounts.models import User
from common.tasks import send_notice_email
from testing.bodies import build_report, build_status
from testing.clients import ApiClient
from testing.mail import list_recipients


def report_authorisations(client: ApiClient, *authorisations: str) -> None:
    for authorisation in authorisations:
        client.post("/tablet/report", build_report(status=build_status(authorisation)))


def fetch_tablet(client: ApiClient) -> Any:
    return client.get("/me").json()["households"][0]["children"][0]["tablet"]


def test_parents_see_the_reported_status(tablet_client: ApiClient, owner_client: ApiClient) -> None:
    status = build_status(isScreenOn=False, timeZone="GMT+01:00")

    tablet_client.post("/tablet/report", build_report(status=status))

    assert fetch_tablet(owner_client).items() >= {**status, "authorised": True}.items()


@pytest.mark.parametrize(
    ("authorisations", "expected_is_revoked", "expected_email_count"),
    [
        (["denied"], False, 0),
        (["granted"], False, 0),
        (["granted", "denied"], True, 1),
        (["granted", "denied", "denied", "unsupported"], True, 1),
        (["granted", "denied", "granted"], False, 1),
        (["granted", "denied", "granted", "denied"], True, 2),
    ],
)
def test_each_loss_of_authorisation_is_flagged_and_emailed_once(
    tablet_client: ApiClient,
    owner_client: ApiClient,
    authorisations: list[str],
    expected_is_revoked: bool,
    expected_email_count: int,
) -> None:
    report_authorisations(tablet_client, *authorisations)

    assert fetch_tablet(owner_client)["isRevoked"] == expected_is_revoked
    assert len(mail.outbox) == expected_email_count


def test_every_parent_gets_the_email(owner: User, coparent: User, tablet_client: ApiClient) -> None:
    report_authorisations(tablet_client, "granted", "denied")

    assert list_recipients() == sorted([owner.email, coparent.email])


def test_an_email_that_could_not_be_queued_is_sent_with_the_next_report(
    owner: User, tablet_client: ApiClient
) -> None:
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(send_notice_email, "delay", Mock(side_effect=OperationalError))
        report_authorisations(tablet_client, "granted", "denied")

    tablet_client.post("/tablet/report", build_report())

    assert list_recipients() == [owner.email]


@pytest.mark.parametrize(
    ("statuses", "expected_is_screen_on"),
    [
        ([{"sequence": 1}, {"sequence": 2, "isScreenOn": False}], False),
        ([{"sequence": 2}, {"sequence": 1, "isScreenOn": False}], True),
        ([{"sequence": 1}, {"sequence": 3}, {"sequence": 2, "isScreenOn": False}], True),
        ([{"sequence": 2}, {"sequence": 2, "isScreenOn": False}], False),
        ([{"sequence": 2}, {"isScreenOn": False}], False),
    ],
)
def test_ignores_only_a_status_with_a_lower_sequence(
    tablet_client: ApiClient,
    owner_client: ApiClient,
    statuses: list[dict[str, Any]],
    expected_is_screen_on: bool,
) -> None:
    for status in statuses:
        tablet_client.post("/tablet/report", build_report(status=build_status(**status)))

    assert fetch_tablet(owner_client)["isScreenOn"] == expected_is_screen_on
