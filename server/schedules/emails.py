from common.mail import EmailContent


def build_pin_reset_email(*, nickname: str, parent_email: str) -> EmailContent:
    return {
        "subject": f"The parent PIN for {nickname} was reset",
        "heading": "The parent PIN was reset",
        "paragraphs": [
            f"{parent_email} signed in with an e-mailed code and set a new parent PIN for "
            f"{nickname}'s tablet. The old PIN no longer works."
        ],
        "footnote": (
            "If this wasn't you or another parent, set a new PIN in Lullwing's settings and check "
            "that your e-mail can't be read on the tablet."
        ),
    }
