"""The status that each kind of caller gets from the family, purchase and privacy endpoints."""

from typing import Any

import pytest
from pytest_django import Settings

from accounts.codes import generate_code, reset_code
from accounts.models import CodePurpose, ParentToken, User
from common.clock import get_current_time
from common.hashing import hash_token
from family.tests.invites import insert_invite
from households.models import Child
from privacy.models import EXPORT_LIFETIME
from testing.clients import ApiClient

CALLERS = ("owner", "coparent", "tablet", "outsider", "anonymous")

EXPECTED_STATUSES = {
    "GET /households/{household}/family": (200, 200, 403, 404, 401),
    "POST /households/{household}/invites": (201, 403, 403, 404, 401),
    "POST /invites/{invite}/resend": (200, 403, 403, 404, 401),
    "DELETE /invites/{invite}": (204, 403, 403, 404, 401),
    "POST /invites/preview": (200, 200, 200, 200, 200),
    "POST /invites/accept": (403, 403, 403, 403, 401),
    "POST /auth/confirmation-codes": (202, 202, 403, 202, 401),
    "POST /members/{member}/remove": (204, 403, 403, 404, 401),
    "POST /households/{household}/leave": (409, 204, 403, 404, 401),
    "POST /households/{household}/purchases": (200, 403, 403, 404, 401),
    "GET /households/{household}/exports": (200, 200, 403, 404, 401),
    "POST /households/{household}/exports": (202, 202, 403, 404, 401),
    "POST /exports/{export}/link": (200, 200, 403, 404, 401),
    "POST /children/{child}/delete": (204, 403, 403, 404, 401),
    "POST /households/{household}/delete": (204, 403, 403, 404, 401),
    "POST /me/delete": (204, 204, 403, 204, 401),
}


@pytest.fixture
def body(child: Child, settings: Settings) -> dict[str, str]:
    """Valid fields for every endpoint, so that only the caller decides the status."""
    settings.PURCHASE_VERIFIERS = {"apple": "dev.purchases.FakeVerifier"}
    return {
        "email": "kim@example.com",
        "token": insert_invite(child.household),
        "store": "apple",
        "proof": f"dev:monthly:active:{child.household_id}",
    }


@pytest.fixture
def path_ids(child: Child, coparent: User, body: dict[str, str]) -> dict[str, Any]:
    household = child.household
    expires_at = get_current_time() + EXPORT_LIFETIME
    return {
        "household": household.id,
        "child": child.id,
        "member": coparent.members.get().id,
        "invite": household.invites.get().id,
        "export": household.exports.create(status="ready", expires_at=expires_at).id,
    }


def issue_confirmation_code(client: ApiClient) -> str:
    parent_token = ParentToken.objects.filter(token_hash=hash_token(client.token)).first()
    email = parent_token.user.email if parent_token else "nobody@example.com"
    return generate_code(reset_code(email=email, purpose=CodePurpose.CONFIRMATION))


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("endpoint", EXPECTED_STATUSES)
def test_endpoint_admits_only_its_roles(
    request: pytest.FixtureRequest,
    path_ids: dict[str, Any],
    body: dict[str, str],
    endpoint: str,
    caller: str,
) -> None:
    client = request.getfixturevalue(f"{caller}_client")
    method, path = endpoint.format(**path_ids).split()

    response = client.send(
        method, path, {**body, "confirmationCode": issue_confirmation_code(client)}
    )

    assert response.status_code == EXPECTED_STATUSES[endpoint][CALLERS.index(caller)]
