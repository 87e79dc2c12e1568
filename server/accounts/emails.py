from accounts.codes import CODE_LIFETIME_MINUTES
from accounts.models import CodePurpose
from common.mail import EmailContent

LIFETIME_SENTENCE = f"It works once and lasts {CODE_LIFETIME_MINUTES} minutes."


def build_code_email(*, purpose: str, code: str) -> EmailContent:
    # The subject omits the code because a child's tablet may show it in a notification.
    if purpose == CodePurpose.SIGN_IN:
        return {
            "subject": "Your Lullwing sign-in code",
            "heading": "Sign in to Lullwing",
            "paragraphs": [f"Enter this code in the app. {LIFETIME_SENTENCE}"],
            "code": code,
            "footnote": "If you didn't ask for a code, you can ignore this e-mail.",
        }
    return {
        "subject": "Your Lullwing confirmation code",
        "heading": "Confirm that it's you",
        "paragraphs": [
            "Enter this code to confirm deleting data or removing someone from your household. "
            + LIFETIME_SENTENCE
        ],
        "code": code,
        "footnote": "If you didn't ask for this, don't share the code. Nothing changes without it.",
    }
