"""Pairing: a tablet asks for a code, a parent claims it, the tablet exchanges its secret."""

import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db import transaction
from django.utils.crypto import get_random_string

from accounts.models import ParentToken
from common.clock import get_current_time
from common.errors import ApiError, ErrorCode
from common.hashing import hash_token, hash_with_key
from households.models import Child
from memberships.services import require_active_membership
from tablets.config import get_tablet_with_config
from tablets.models import Pairing, PairingStatus, Tablet, TabletMode
from tablets.services import create_tablet, remove_tablet, set_tablet_mode

# Omits both characters of 0/O, 1/I, 2/Z, 5/S and 8/B, and also G, L, Q and V.
CODE_ALPHABET = "ACDEFHJKMNPRTUWXY34679"
CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
# How long after the code's expiry a claimed pairing can still be exchanged.
EXCHANGE_GRACE_PERIOD = timedelta(hours=24)


@dataclass(frozen=True)
class PairingOffer:
    code: str
    secret: str
    expires_at: datetime


@dataclass(frozen=True)
class PairingResult:
    status: PairingStatus
    tablet: Tablet | None = None


def hash_pairing_code(code: str) -> str:
    return hash_with_key(code, purpose="pairing-code")


def create_pairing(*, caller: object, platform: str, time_zone: str) -> PairingOffer:
    secret = secrets.token_urlsafe(32)
    expires_at = get_current_time() + CODE_LIFETIME
    values = {
        "secret_hash": hash_token(secret),
        "platform": platform,
        "time_zone": time_zone,
        "expires_at": expires_at,
        "calling_token": caller if isinstance(caller, ParentToken) else None,
        "calling_tablet": caller if isinstance(caller, Tablet) else None,
    }
    while True:
        code = get_random_string(CODE_LENGTH, CODE_ALPHABET)
        _, is_created = Pairing.objects.get_or_create(
            code_hash=hash_pairing_code(code), defaults=values
        )
        if is_created:
            return PairingOffer(code=code, secret=secret, expires_at=expires_at)


@transaction.atomic
def claim_pairing(*, child: Child, code: str, replace_tablet: bool) -> None:
    require_active_membership(child.household)
    pairing = lock_claimable_pairing(code)

    tablet = pairing.calling_tablet
    # Whoever sees the code on a running tablet, the child included, must not be able to move it.
    if tablet is not None and tablet.child.household_id != child.household_id:
        raise ApiError(ErrorCode.PAIRING_CODE_INVALID)
    if tablet is not None and tablet.child_id == child.id:
        set_tablet_mode(tablet=tablet, mode=TabletMode.PAIRED)
    else:
        tablet = create_tablet(
            child_id=child.id,
            mode=TabletMode.PAIRED,
            platform=pairing.platform,
            time_zone=pairing.time_zone,
            replace_tablet=replace_tablet,
        )
    pairing.paired_tablet = tablet
    pairing.claimed_at = get_current_time()
    pairing.save(update_fields=["paired_tablet", "claimed_at"])


def lock_claimable_pairing(code: str) -> Pairing:
    pairing = Pairing.objects.select_for_update().filter(code_hash=hash_pairing_code(code)).first()
    if pairing is None:
        raise ApiError(ErrorCode.PAIRING_CODE_INVALID)
    if pairing.claimed_at is not None:
        raise ApiError(ErrorCode.PAIRING_CODE_USED)
    if pairing.expires_at <= get_current_time():
        raise ApiError(ErrorCode.PAIRING_CODE_EXPIRED)
    return pairing


def exchange_pairing(*, secret: str) -> PairingResult:
    """Report the pairing's progress. An unknown secret counts as expired. Idempotent."""
    now = get_current_time()
    pairing = Pairing.objects.filter(
        secret_hash=hash_token(secret), expires_at__gt=now - EXCHANGE_GRACE_PERIOD
    ).first()
    if pairing is None:
        return PairingResult(PairingStatus.EXPIRED)
    if pairing.claimed_at is None and pairing.expires_at > now:
        return PairingResult(PairingStatus.PENDING)

    tablet = get_tablet_with_config(pairing.paired_tablet_id) if pairing.paired_tablet_id else None
    if tablet is None:
        return PairingResult(PairingStatus.EXPIRED)
    revoke_previous_credentials(pairing)
    return PairingResult(PairingStatus.PAIRED, tablet)


@transaction.atomic
def revoke_previous_credentials(pairing: Pairing) -> None:
    """Leave the device with no credential but its new device token."""
    token_ids = [pairing.calling_token_id]
    if previous_tablet := pairing.calling_tablet:
        token_ids.append(previous_tablet.registration_token_id)
        if previous_tablet.id != pairing.paired_tablet_id:
            remove_tablet(child_id=previous_tablet.child_id)
    ParentToken.objects.filter(pk__in=filter(None, token_ids)).delete()
