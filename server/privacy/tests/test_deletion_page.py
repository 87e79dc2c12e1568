import re
from datetime import timedelta
from typing import Any
from uuid import UUID

import pytest
from django.test import Client, TestCase
from pytest_django import Settings
from time_machine import TimeMachineFixture

from accounts.models import User
from households.models import Child, Household
from privacy.deletion import delete_household
from privacy.exports import create_download_url, request_export
from privacy.tests.helpers import count_rows
from testing.factories import HouseholdFactory
from testing.mail import get_latest_code

pytestmark = pytest.mark.django_db


def submit_form(**fields: str) -> Any:
    client = Client(enforce_csrf_checks=True)
    csrf_token = client.get("/delete").cookies["csrftoken"].value
    with TestCase.captureOnCommitCallbacks(execute=True):
        return client.post("/delete", {**fields, "csrfmiddlewaretoken": csrf_token})


def confirm_address(email: str) -> Any:
    submit_form(email=email)
    return submit_form(email=email, code=get_latest_code())


def request_grant(user: User) -> str:
    return str(re.findall(r'name="grant" value="(.+?)"', confirm_address(user.email).text)[0])


def test_deletes_a_child(owner: User, child: Child) -> None:
    submit_form(grant=request_grant(owner), target=f"child:{child.id}", confirmed="on")

    assert (Child.objects.count(), Household.objects.count()) == (0, 1)


def test_the_last_page_names_what_was_deleted(owner: User, child: Child) -> None:
    response = submit_form(grant=request_grant(owner), target=f"child:{child.id}", confirmed="on")

    assert f"Child: {child.nickname}" in response.text


def test_deletes_a_household(owner: User, household: Household) -> None:
    submit_form(grant=request_grant(owner), target=f"household:{household.id}", confirmed="on")

    assert count_rows() == {"User": 1}


def test_deletes_an_account(owner: User) -> None:
    response = submit_form(grant=request_grant(owner), target="account", confirmed="on")

    assert (response.status_code, count_rows()) == (200, {})


def test_a_repeated_account_deletion_says_that_it_is_done(owner: User) -> None:
    fields = {"grant": request_grant(owner), "target": "account", "confirmed": "on"}
    submit_form(**fields)

    assert "Your account has been deleted" in submit_form(**fields).text


def test_a_repeated_child_deletion_says_that_it_is_done(owner: User, child: Child) -> None:
    fields = {"grant": request_grant(owner), "target": f"child:{child.id}", "confirmed": "on"}
    submit_form(**fields)

    assert "already been deleted" in submit_form(**fields).text


def test_a_concurrent_household_deletion_says_that_it_is_done(
    owner: User, household: Household, monkeypatch: pytest.MonkeyPatch
) -> None:
    def delete_household_twice(household_id: UUID) -> None:
        delete_household(household_id)
        delete_household(household_id)

    monkeypatch.setattr("privacy.deletion_targets.delete_household", delete_household_twice)
    target = f"household:{household.id}"

    response = submit_form(grant=request_grant(owner), target=target, confirmed="on")

    assert "already been deleted" in response.text


def test_needs_the_confirmation_checkbox(owner: User) -> None:
    response = submit_form(grant=request_grant(owner), target="account")

    assert (response.status_code, User.objects.count()) == (400, 1)


def test_a_coparent_is_offered_only_their_account(coparent: User, child: Child) -> None:
    html = confirm_address(coparent.email).text

    assert re.findall(r'name="target" value="(.+?)"', html) == ["account"]


def test_another_owners_household_cannot_be_deleted(owner: User) -> None:
    target = f"household:{HouseholdFactory.create().id}"

    response = submit_form(grant=request_grant(owner), target=target, confirmed="on")

    assert (response.status_code, Household.objects.count()) == (400, 2)


def test_a_grant_expires_after_ten_minutes(owner: User, time_machine: TimeMachineFixture) -> None:
    grant = request_grant(owner)
    time_machine.shift(timedelta(minutes=10))

    response = submit_form(grant=grant, target="account", confirmed="on")

    assert "timed out" in response.text
    assert User.objects.count() == 1


def test_an_export_link_is_not_a_grant(owner: User, household: Household) -> None:
    export = household.exports.get(pk=request_export(household.id).id)
    token = create_download_url(export=export, member=owner.members.get()).rpartition("/")[2]

    response = submit_form(grant=token, target="account", confirmed="on")

    assert (response.status_code, User.objects.count()) == (400, 1)


def test_the_reply_is_the_same_for_an_unknown_address(owner: User) -> None:
    def get_masked_reply(email: str) -> str:
        return re.sub(r'value=".+?"', "", submit_form(email=email).text.replace(email, "EMAIL"))

    assert get_masked_reply(owner.email) == get_masked_reply("nobody@example.com")


def test_a_confirmed_unknown_address_creates_no_account() -> None:
    response = confirm_address("nobody@example.com")

    assert "no Lullwing account" in response.text
    assert count_rows() == {}


def test_accepts_the_address_and_code_as_typed(owner: User) -> None:
    submit_form(email=f" {owner.email.upper()} ")

    response = submit_form(email=owner.email, code=" ".join(get_latest_code()))

    assert "Choose what to delete" in response.text


def test_keeps_a_malformed_address_as_text() -> None:
    response = submit_form(email='"><b>sam')

    assert response.status_code == 400
    assert 'value="&quot;&gt;&lt;b&gt;sam"' in response.text


@pytest.mark.parametrize("code", ["", "1234567"])
def test_a_wrong_code_gives_no_grant(owner: User, code: str) -> None:
    submit_form(email=owner.email)

    response = submit_form(email=owner.email, code=code)

    assert response.status_code == 400
    assert 'name="grant"' not in response.text


def test_markup_in_a_name_stays_text(owner: User, child: Child) -> None:
    Household.objects.update(name='<b>Tom & "Jo"</b>')

    html = confirm_address(owner.email).text

    assert "&lt;b&gt;Tom &amp; &quot;Jo&quot;&lt;/b&gt;" in html
    assert "<b>" not in html


def test_rejects_a_form_without_the_csrf_token(owner: User) -> None:
    fields = {"grant": request_grant(owner), "target": "account", "confirmed": "on"}

    response = Client(enforce_csrf_checks=True).post("/delete", fields)

    assert (response.status_code, User.objects.count()) == (403, 1)


@pytest.mark.parametrize(
    ("scope", "fields"),
    [("code_request_per_email", {}), ("confirmation_per_address", {"code": "1"})],
)
def test_the_forms_are_throttled(settings: Settings, scope: str, fields: dict[str, str]) -> None:
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, scope: "1/hour"}
    submit_form(email="sam@example.com", **fields)

    assert submit_form(email="sam@example.com", **fields).status_code == 429


@pytest.mark.usefixtures("redis_outage")
def test_a_redis_outage_shows_the_form_again() -> None:
    response = submit_form(email="sam@example.com")

    assert response.status_code == 503
    assert 'value="sam@example.com"' in response.text
