from datetime import timedelta
from uuid import uuid4

from accounts.codes import generate_code, reset_code
from accounts.models import CodePurpose, User
from accounts.tokens import issue_parent_token
from activity.models import Session, SessionState
from common.clock import get_current_time
from common.hashing import hash_token
from family.models import INVITE_LIFETIME, Invite, InviteStatus
from privacy.models import Export, ExportStatus
from tablets.models import Tablet
from tablets.pairing import PairingOffer, claim_pairing, create_pairing
from tablets.tokens import issue_device_token
from testing.factories import (
    CommandFactory,
    HouseholdFactory,
    MemberFactory,
    TabletFactory,
    UserFactory,
)
from testing.workload.history import insert_history

USUAL_DAY_COUNT = 9


def build_email() -> str:
    return f"{uuid4().hex}@example.com"


class Scenario:
    """A household of two parents, with `9 * scale` days of one child's history.

    It has `scale` pending commands, exports and invites. It has one child fewer than `scale`, but
    at least one, so that a scale of 10 is below the limit.
    """

    def __init__(self, scale: int) -> None:
        self.scale = scale
        self.household = HouseholdFactory.create(owner__email=build_email())
        self.owner = self.household.owner
        self.coparent = MemberFactory.create(household=self.household, user__email=build_email())
        self.tablet = self.create_tablet()
        self.child = self.tablet.child
        for _ in range(scale - 2):
            self.create_tablet()
        self.pending_commands = CommandFactory.create_batch(scale, tablet=self.tablet)
        self.exports = [self.create_export() for _ in range(scale)]
        self.invites = [self.create_invite(InviteStatus.FAILED) for _ in range(scale)]
        insert_history([self.tablet.id], day_count=USUAL_DAY_COUNT * scale)

        self.owner_token = issue_parent_token(self.owner)
        self.device_token = issue_device_token(self.tablet)
        self.household_path = f"/households/{self.household.id}"
        self.child_path = f"/children/{self.child.id}"

    def create_tablet(self) -> Tablet:
        tablet = TabletFactory.create(
            child__household=self.household, child__schedule__time_zone="UTC"
        )
        Session.objects.create(
            tablet=tablet,
            sequence=1,
            state=SessionState.PLAYING,
            adjust_minutes=0,
            updated_at=get_current_time(),
            engine_state={},
        )
        return tablet

    def create_export(self) -> Export:
        return Export.objects.create(
            household=self.household,
            status=ExportStatus.READY,
            expires_at=get_current_time() + timedelta(hours=1),
        )

    def create_invite(self, status: InviteStatus = InviteStatus.PENDING) -> Invite:
        """Store an invite whose token is its e-mail address."""
        email = build_email()
        return Invite.objects.create(
            household=self.household,
            email=email,
            status=status,
            token_hash=hash_token(email),
            expires_at=get_current_time() + INVITE_LIFETIME,
        )

    def create_invitee(self) -> User:
        return UserFactory.create(email=self.create_invite().email)

    def create_code(self, purpose: CodePurpose) -> str:
        return generate_code(reset_code(email=self.owner.email, purpose=purpose))

    def create_confirmation(self) -> dict[str, str]:
        return {"confirmationCode": self.create_code(CodePurpose.CONFIRMATION)}

    def create_pairing(self) -> PairingOffer:
        return create_pairing(caller=None, platform="android", time_zone="UTC")

    def create_claimed_pairing(self) -> PairingOffer:
        offer = self.create_pairing()
        claim_pairing(child=self.child, code=offer.code, replace_tablet=True)
        return offer
