from common.mail import EmailContent


def build_revocation_email(*, nickname: str) -> EmailContent:
    return {
        "subject": f"Lullwing can no longer pause other apps on {nickname}'s tablet",
        "heading": "A permission was turned off",
        "paragraphs": [
            f"The screen-time permission on {nickname}'s tablet is off. This can happen after an "
            "update or a restore, or when someone changes the tablet's settings.",
            "Breaks and bedtime still show inside Lullwing, but other apps are not paused.",
            "To turn it back on, open Lullwing on the tablet, enter your PIN and allow the "
            "permission again.",
        ],
    }
