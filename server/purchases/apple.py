"""Verification through Apple's App Store Server Library."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path

from appstoreserverlibrary.api_client import APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.OfferDiscountType import OfferDiscountType
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from django.conf import settings

from common.errors import ApiError, ErrorCode
from purchases.models import Purchase
from purchases.verification import APPLICATION_ID, PLANS_BY_PRODUCT_ID, Subscription

logger = logging.getLogger(__name__)

ENTITLED_STATUSES = (Status.ACTIVE, Status.BILLING_GRACE_PERIOD)


class AppleVerifier:
    """A signed transaction only identifies the subscription. Its state comes from Apple's API,
    because a transaction that was signed before a refund still has a valid signature.
    """

    def __init__(self) -> None:
        if not settings.APPLE_APP_ID:
            raise ApiError(ErrorCode.STORE_NOT_CONFIGURED)
        self.private_key = Path(settings.APPLE_PRIVATE_KEY_FILE).read_bytes()
        self.root_certificates = [
            Path(path).read_bytes() for path in settings.APPLE_ROOT_CERTIFICATE_FILES
        ]

    def verify_proof(self, proof: str) -> Subscription:
        with translate_errors():
            transaction, environment = self.decode_proof(proof)
            if not transaction.originalTransactionId:
                raise ApiError(ErrorCode.PURCHASE_INVALID)
            return self.fetch_subscription(
                transaction.originalTransactionId, environment, transaction.purchaseDate or 0
            )

    def refresh_purchase(self, purchase: Purchase) -> Subscription:
        environment = Environment.SANDBOX if purchase.is_sandbox else Environment.PRODUCTION
        with translate_errors():
            return self.fetch_subscription(purchase.store_id, environment)

    def acknowledge_subscription(self, subscription: Subscription) -> None:
        """The App Store has no server-side acknowledgement: the app finishes the transaction."""

    def decode_proof(self, proof: str) -> tuple[JWSTransactionDecodedPayload, Environment]:
        """Try Production, then Sandbox, in which App Review buys.

        The environment never comes from `proof`: the library checks no signature in the others.
        """
        try:
            decoder = self.create_decoder(Environment.PRODUCTION)
            return decoder.verify_and_decode_signed_transaction(proof), Environment.PRODUCTION
        except VerificationException as error:
            if error.status != VerificationStatus.INVALID_ENVIRONMENT:
                raise
        decoder = self.create_decoder(Environment.SANDBOX)
        return decoder.verify_and_decode_signed_transaction(proof), Environment.SANDBOX

    def fetch_subscription(
        self, store_id: str, environment: Environment, min_purchase_ms: int = 0
    ) -> Subscription:
        item = self.fetch_last_transaction(store_id, environment)
        decoder = self.create_decoder(environment)
        transaction = decoder.verify_and_decode_signed_transaction(item.signedTransactionInfo or "")
        if (transaction.purchaseDate or 0) < min_purchase_ms:
            # The API does not list the client's transaction yet; the app sends it again later.
            raise ApiError(ErrorCode.STORE_UNAVAILABLE)
        renewal = decoder.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
        is_in_grace_period = item.status == Status.BILLING_GRACE_PERIOD
        expiry_ms = transaction.revocationDate or (
            renewal.gracePeriodExpiresDate if is_in_grace_period else transaction.expiresDate
        )
        if transaction.productId not in PLANS_BY_PRODUCT_ID or expiry_ms is None:
            raise ApiError(ErrorCode.PURCHASE_INVALID)
        return Subscription(
            store_id=store_id,
            product_id=transaction.productId,
            account_token=transaction.appAccountToken,
            expires_at=datetime.fromtimestamp(expiry_ms / 1000, UTC),
            is_entitled=item.status in ENTITLED_STATUSES and transaction.revocationDate is None,
            is_trial=transaction.offerDiscountType == OfferDiscountType.FREE_TRIAL
            and not is_in_grace_period,
            is_auto_renewing=renewal.autoRenewStatus == AutoRenewStatus.ON,
            is_sandbox=environment == Environment.SANDBOX,
        )

    def fetch_last_transaction(
        self, store_id: str, environment: Environment
    ) -> LastTransactionsItem:
        client = AppStoreServerAPIClient(
            self.private_key,
            settings.APPLE_KEY_ID,
            settings.APPLE_ISSUER_ID,
            APPLICATION_ID,
            environment,
        )
        for group in client.get_all_subscription_statuses(store_id).data or []:
            for item in group.lastTransactions or []:
                if item.originalTransactionId == store_id:
                    return item
        raise ApiError(ErrorCode.PURCHASE_INVALID)

    def create_decoder(self, environment: Environment) -> SignedDataVerifier:
        return SignedDataVerifier(
            root_certificates=self.root_certificates,
            enable_online_checks=True,
            environment=environment,
            bundle_id=APPLICATION_ID,
            app_apple_id=settings.APPLE_APP_ID,
        )


@contextmanager
def translate_errors() -> Iterator[None]:
    """An API error is never the purchase's fault: the request names an id that Apple signed."""
    try:
        yield
    except VerificationException as error:
        logger.warning("App Store verification failed with %s", error.status.name)
        is_retryable = error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
        code = ErrorCode.STORE_UNAVAILABLE if is_retryable else ErrorCode.PURCHASE_INVALID
        raise ApiError(code) from None
    except APIException as error:
        logger.error(
            "App Store API returned HTTP %s, error %s", error.http_status_code, error.raw_api_error
        )
        raise ApiError(ErrorCode.STORE_UNAVAILABLE) from None
    except OSError as error:
        logger.error("App Store API request failed with %s", type(error).__name__)
        raise ApiError(ErrorCode.STORE_UNAVAILABLE) from None
