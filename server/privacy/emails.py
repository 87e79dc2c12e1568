from common.mail import EmailContent


def build_household_deletion_email(*, household_name: str) -> EmailContent:
    return {
        "subject": f"{household_name} was deleted from Lullwing",
        "heading": f"{household_name} was deleted",
        "paragraphs": [
            "The household's owner deleted it, with its children's schedules and history.",
            "Its tablets stop showing breaks and bedtime the next time they're online.",
            "Your own Lullwing account is still there. You can keep it, or delete it in the "
            "app's settings.",
        ],
    }
