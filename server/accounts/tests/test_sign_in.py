import logging
import re
from datetime import timedelta
from typing import Any

import pytest
from django.core import mail
from time_machine import TimeMachineFixture

from accounts.codes import consume_code
from accounts.models import CodePurpose, OneTimeCode, User
from common.errors import ApiError
from testing.clients import ApiClient, create_parent_client, get_error
from testing.concurrency import run_concurrently
from testing.factories import UserFactory
from testing.mail import get_latest_code, list_recipients

pytestmark = pytest.mark.django_db

EMAIL = "sam@example.com"
WRONG_CODE = "0000000"


def request_code(email: str = EMAIL, **options: Any) -> Any:
    return ApiClient().post("/auth/codes", {"email": email}, **options)


def sign_in(code: str, email: str = EMAIL) -> Any:
    return ApiClient().post("/auth/tokens", {"email": email, "code": code})


@pytest.fixture
def code() -> str:
    request_code()
    return get_latest_code()


def test_first_sign_in_creates_an_account_with_a_working_token(code: str) -> None:
    result = sign_in(code).json()

    account = ApiClient(result["token"]).get("/me").json()
    assert account == {"id": result["user"]["id"], "email": EMAIL, "households": []}


def test_later_sign_in_returns_the_same_account(code: str) -> None:
    user = UserFactory.create(email=EMAIL)

    assert sign_in(code).json()["user"]["id"] == str(user.id)


def test_requesting_a_code_creates_no_account(code: str) -> None:
    assert not User.objects.exists()


def test_reply_is_the_same_for_known_and_unknown_addresses() -> None:
    known_response = request_code(UserFactory.create().email)
    unknown_response = request_code("new@example.com")

    assert known_response.serialize() == unknown_response.serialize()


def test_address_ignores_case_and_surrounding_spaces(code: str) -> None:
    assert sign_in(code, " Sam@EXAMPLE.com\n").json()["user"]["email"] == EMAIL


def test_unicode_and_punycode_domains_are_one_account() -> None:
    request_code("sam@Bücher.example")

    response = sign_in(get_latest_code(), "sam@xn--bcher-kva.example")

    assert response.json()["user"]["email"] == "sam@bücher.example"


@pytest.mark.parametrize("digits", ["٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹", "０１２３４５６７８９"])
def test_accepts_digits_of_any_script(code: str, digits: str) -> None:
    assert sign_in(code.translate(str.maketrans("0123456789", digits))).status_code == 201


def test_accepts_a_code_pasted_with_separators(code: str) -> None:
    assert sign_in(f"\u200e {code[:2]}\u00a0{code[2:4]}-{code[4:]}\n").status_code == 201


def test_rejects_a_wrong_code(code: str) -> None:
    assert get_error(sign_in(WRONG_CODE)) == (400, "codeInvalid")


def test_rejects_the_code_of_another_address(code: str) -> None:
    assert get_error(sign_in(code, "other@example.com")) == (400, "codeInvalid")


def test_sign_in_code_cannot_confirm_a_deletion(code: str) -> None:
    with pytest.raises(ApiError, match="wrong"):
        consume_code(email=EMAIL, purpose=CodePurpose.CONFIRMATION, code=code)


def test_code_works_once(code: str) -> None:
    sign_in(code)

    assert get_error(sign_in(code)) == (400, "codeInvalid")


def test_code_expires_after_ten_minutes(code: str, time_machine: TimeMachineFixture) -> None:
    time_machine.shift(timedelta(minutes=10))

    assert get_error(sign_in(code)) == (400, "codeExpired")


def test_fifth_attempt_can_succeed(code: str) -> None:
    for _ in range(4):
        sign_in(WRONG_CODE)

    assert sign_in(code).status_code == 201


def test_sixth_attempt_fails_with_the_right_code(code: str) -> None:
    for _ in range(5):
        sign_in(WRONG_CODE)

    assert get_error(sign_in(code)) == (400, "codeAttemptsExceeded")


def test_a_new_code_has_new_attempts(code: str) -> None:
    for _ in range(5):
        sign_in(WRONG_CODE)

    request_code()

    assert sign_in(get_latest_code()).status_code == 201


def test_code_is_not_stored(code: str) -> None:
    assert code not in map(str, OneTimeCode.objects.values_list().get())


def test_code_and_token_are_not_logged(caplog: pytest.LogCaptureFixture) -> None:
    caplog.set_level(logging.DEBUG)

    request_code()
    token = sign_in(get_latest_code()).json()["token"]

    assert not re.search(rf"\b{get_latest_code()}\b", caplog.text)
    assert token not in caplog.text


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_one_code_give_one_token(code: str) -> None:
    responses = run_concurrently([lambda: sign_in(code)] * 6)

    assert sorted(response.status_code for response in responses) == [201] + [400] * 5


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_get_five_attempts(code: str) -> None:
    responses = run_concurrently([lambda: sign_in(WRONG_CODE)] * 8)

    assert [response.json()["code"] for response in responses].count("codeInvalid") == 5


def test_limits_codes_per_email_across_client_addresses() -> None:
    responses = [request_code(REMOTE_ADDR=f"192.0.2.{index}") for index in range(6)]

    assert get_error(responses[-1]) == (429, "throttled")
    assert list_recipients() == [EMAIL] * 5


@pytest.mark.usefixtures("redis_outage")
def test_code_request_fails_closed_without_redis() -> None:
    assert get_error(request_code()) == (503, "serviceUnavailable")
    assert mail.outbox == []


@pytest.mark.usefixtures("code", "redis_outage")
def test_sign_in_fails_closed_without_redis() -> None:
    assert get_error(sign_in(get_latest_code())) == (503, "serviceUnavailable")


def test_sign_out_revokes_only_the_calling_token(owner: User, owner_client: ApiClient) -> None:
    other_client = create_parent_client(owner)

    owner_client.delete("/auth/token")

    assert get_error(owner_client.get("/me")) == (401, "invalidToken")
    assert other_client.get("/me").status_code == 200
