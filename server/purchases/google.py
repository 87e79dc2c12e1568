"""Verification through the Google Play Developer API."""

import logging
from datetime import datetime
from http import HTTPStatus
from http.client import HTTPException
from typing import Any

from django.conf import settings
from google.auth.exceptions import GoogleAuthError
from google.oauth2.service_account import Credentials
from google_auth_httplib2 import AuthorizedHttp
from googleapiclient.discovery import build
from googleapiclient.errors import HttpError
from googleapiclient.http import HttpRequest
from httplib2 import Http, HttpLib2Error

from common.errors import ApiError, ErrorCode
from purchases.models import Purchase
from purchases.verification import APPLICATION_ID, PLANS_BY_PRODUCT_ID, Subscription

logger = logging.getLogger(__name__)

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 10

ENTITLED_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    # Auto-renewal is off; the paid period still runs until `expiryTime`.
    "SUBSCRIPTION_STATE_CANCELED",
)
UNPAID_STATES = ("SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED")
INVALID_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)


class GoogleVerifier:
    def __init__(self) -> None:
        if not settings.GOOGLE_SERVICE_ACCOUNT_FILE:
            raise ApiError(ErrorCode.STORE_NOT_CONFIGURED)
        credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            settings.GOOGLE_SERVICE_ACCOUNT_FILE, scopes=[OAUTH_SCOPE]
        )
        self.service = build(
            "androidpublisher",
            "v3",
            http=AuthorizedHttp(credentials, Http(timeout=TIMEOUT_SECONDS)),
            client_options={"api_endpoint": settings.GOOGLE_PLAY_API_URL},
            static_discovery=True,
        )

    def verify_proof(self, proof: str) -> Subscription:
        subscriptions = self.service.purchases().subscriptionsv2()
        resource = self.execute_request(subscriptions.get(packageName=APPLICATION_ID, token=proof))
        return parse_subscription(proof, resource)

    def refresh_purchase(self, purchase: Purchase) -> Subscription:
        return self.verify_proof(purchase.store_id)

    def acknowledge_subscription(self, subscription: Subscription) -> None:
        subscriptions = self.service.purchases().subscriptions()
        self.execute_request(
            subscriptions.acknowledge(
                packageName=APPLICATION_ID,
                subscriptionId=subscription.product_id,
                token=subscription.store_id,
                body={},
            )
        )

    def execute_request(self, request: HttpRequest) -> Any:
        # An error's text has the URL, and so the purchase token: it is not logged or chained.
        try:
            with self.service:
                return request.execute()
        except HttpError as error:
            logger.error("Google Play API returned HTTP %s", error.status_code)
            if error.status_code in INVALID_TOKEN_STATUSES:
                raise ApiError(ErrorCode.PURCHASE_INVALID) from None
        except (GoogleAuthError, HttpLib2Error, HTTPException, OSError) as error:
            logger.error("Google Play API request failed with %s", type(error).__name__)
        raise ApiError(ErrorCode.STORE_UNAVAILABLE)


def parse_subscription(token: str, resource: dict[str, Any]) -> Subscription:
    """Convert a `SubscriptionPurchaseV2` resource."""
    state = resource.get("subscriptionState")
    # A deferred plan change adds an item that has no `expiryTime` until it takes effect.
    items = [
        item
        for item in resource.get("lineItems", [])
        if item.get("productId") in PLANS_BY_PRODUCT_ID and "expiryTime" in item
    ]
    if state in UNPAID_STATES or not items:
        raise ApiError(ErrorCode.PURCHASE_INVALID)
    item = max(items, key=parse_expiry_time)
    account_identifiers = resource.get("externalAccountIdentifiers", {})
    return Subscription(
        store_id=token,
        product_id=item["productId"],
        account_token=account_identifiers.get("obfuscatedExternalAccountId"),
        expires_at=parse_expiry_time(item),
        is_entitled=state in ENTITLED_STATES,
        # `freeTrial` and `testPurchase` are empty objects, which are falsy.
        is_trial="freeTrial" in item.get("offerPhase", {}),
        is_sandbox="testPurchase" in resource,
        is_auto_renewing=item.get("autoRenewingPlan", {}).get("autoRenewEnabled", False),
        is_acknowledged=resource.get("acknowledgementState") != "ACKNOWLEDGEMENT_STATE_PENDING",
        replaced_store_id=resource.get("linkedPurchaseToken"),
    )


def parse_expiry_time(item: dict[str, Any]) -> datetime:
    return datetime.fromisoformat(item["expiryTime"])
