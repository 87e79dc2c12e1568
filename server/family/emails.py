from django.conf import settings
from django.urls import reverse

from common.mail import EmailContent
from family.models import INVITE_LIFETIME, Invite


def build_invite_email(*, invite: Invite, token: str) -> EmailContent:
    household = invite.household
    return {
        "subject": f"Join {household.name} on Lullwing",
        "heading": f"You're invited to {household.name}",
        "paragraphs": [
            f"{household.owner.email} would like to share Lullwing with you. It helps children "
            "take calm screen breaks and wind down for bed.",
            "Once you join, you can see how the day is going, start or end a break and change "
            "the schedule from your own phone.",
            f"Open the invite on your phone and sign in as {invite.email}.",
        ],
        "action_label": "Open the invite",
        "action_url": settings.PUBLIC_URL + reverse("invite-page", args=[token]),
        "footnote": f"The invite lasts {INVITE_LIFETIME.days} days. If you weren't expecting it, "
        "you can ignore this e-mail.",
    }
