"""Fakes of the stores' HTTP APIs, which the stores' real client libraries call."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from appstoreserverlibrary.models.Status import Status

from common.clock import convert_to_epoch_ms, get_current_time
from households.models import Household
from purchases.tests.certificates import CertificateChain
from purchases.tests.http_server import StoreServer
from testing.clients import create_parent_client

APPLE_STATUS_PATH = "/inApps/v1/subscriptions/1000"
GOOGLE_PURCHASES_PATH = "/androidpublisher/v3/applications/app.lullwing/purchases"
GOOGLE_ACKNOWLEDGE_PATH = (
    f"{GOOGLE_PURCHASES_PATH}/subscriptions/app.lullwing.monthly/tokens/token-1:acknowledge"
)


def post_proof(household: Household, store: str, proof: str) -> Any:
    body = {"store": store, "proof": proof}
    return create_parent_client(household.owner).post(f"/households/{household.id}/purchases", body)


def get_membership(household: Household) -> Any:
    return create_parent_client(household.owner).get("/me").json()["households"][0]["membership"]


def get_epoch_ms(*, day_offset: int) -> int:
    return convert_to_epoch_ms(get_current_time() + timedelta(days=day_offset))


@dataclass(frozen=True)
class FakeAppStore:
    server: StoreServer
    chain: CertificateChain
    account_token: str

    def build_transaction(self, **overrides: Any) -> dict[str, Any]:
        return {
            "originalTransactionId": "1000",
            "bundleId": "app.lullwing",
            "productId": "app.lullwing.monthly",
            "environment": "Production",
            "appAccountToken": self.account_token,
            "expiresDate": get_epoch_ms(day_offset=30),
            **overrides,
        }

    def set_subscription(
        self,
        status: Status = Status.ACTIVE,
        renewal: dict[str, Any] | None = None,
        **overrides: Any,
    ) -> str:
        """Set the state that the API reports and return the signed transaction."""
        transaction = self.build_transaction(**overrides)
        environment = transaction["environment"]
        proof = self.chain.sign_payload(transaction)
        item = {
            "status": status,
            "originalTransactionId": "1000",
            "signedTransactionInfo": proof,
            "signedRenewalInfo": self.chain.sign_payload(
                {"environment": environment, **(renewal or {})}
            ),
        }
        body = {"data": [{"lastTransactions": [item]}]}
        self.server.set_json_response(f"/{environment}{APPLE_STATUS_PATH}", body)
        return proof


@dataclass(frozen=True)
class FakeGooglePlay:
    server: StoreServer
    account_token: str

    def set_subscription(
        self,
        token: str = "token-1",
        *,
        state: str = "ACTIVE",
        day_count: int = 30,
        item: dict[str, Any] | None = None,
        **overrides: Any,
    ) -> str:
        """Set the state that the API reports and return the purchase token."""
        expires_at = get_current_time() + timedelta(days=day_count)
        line_item = {
            "productId": "app.lullwing.monthly",
            "expiryTime": f"{expires_at:%Y-%m-%dT%H:%M:%S}.000Z",
            **(item or {}),
        }
        resource = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": self.account_token},
            "lineItems": [line_item],
            **overrides,
        }
        self.set_response(token, resource)
        return token

    def set_response(self, token: str, body: Any, status: int = 200) -> None:
        path = f"{GOOGLE_PURCHASES_PATH}/subscriptionsv2/tokens/{token}"
        self.server.set_json_response(path, body, status)
