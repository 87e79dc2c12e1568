import pytest
from django.test import Client
from pytest_django import Settings

from common.logs import redact_text
from family.models import Invite
from households.models import Household
from testing.database import terminate_connection


def test_links_to_the_app(client: Client, token: str) -> None:
    assert f'href="lullwing://invite/{token}"' in client.get(f"/invite/{token}").text


def test_opening_the_page_does_not_accept(client: Client, token: str) -> None:
    client.get(f"/invite/{token}")

    assert Invite.objects.get().status == "pending"


def test_the_token_reaches_no_other_site(client: Client, token: str) -> None:
    response = client.get(f"/invite/{token}")

    assert response["Referrer-Policy"] == "no-referrer"
    assert response["Content-Security-Policy"].startswith("default-src 'none'")
    assert response["Cache-Control"] == "no-store"


def test_links_to_a_configured_store(client: Client, token: str, settings: Settings) -> None:
    settings.APP_STORE_URL = "https://store.example/lullwing"

    assert 'href="https://store.example/lullwing"' in client.get(f"/invite/{token}").text


def test_markup_in_the_household_name_stays_text(client: Client, token: str) -> None:
    Household.objects.update(name='<b>Tom & "Jo"</b>')

    html = client.get(f"/invite/{token}").text

    assert "&lt;b&gt;Tom &amp; &quot;Jo&quot;&lt;/b&gt;" in html
    assert "<b>" not in html


@pytest.mark.parametrize(
    ("changes", "expected_text"),
    [
        ({"token_hash": None}, "use the newest e-mail"),
        ({"expires_at": "2027-06-01T00:00Z"}, "has expired"),
        ({"status": "revoked"}, "was withdrawn"),
        ({"status": "accepted"}, "has been accepted"),
    ],
)
def test_explains_a_closed_invite_without_naming_the_household(
    client: Client, token: str, changes: dict[str, str | None], expected_text: str
) -> None:
    Invite.objects.update(**changes)

    response = client.get(f"/invite/{token}")

    assert response.status_code == 410
    assert expected_text in response.text
    assert "Okafors" not in response.text


def test_the_token_of_a_failed_request_is_not_logged(
    client: Client, token: str, caplog: pytest.LogCaptureFixture
) -> None:
    client.get(f"/invite/{token}.")

    assert list(map(redact_text, caplog.messages)) == ["Gone: /invite/[redacted]"]


@pytest.mark.django_db(transaction=True)
def test_a_database_outage_shows_a_retry_page(client: Client, token: str) -> None:
    with terminate_connection():
        response = client.get(f"/invite/{token}")

    assert response.status_code == 503
    assert "try again" in response.text
