from uuid import uuid4

from django.db import models

from accounts.models import User
from common.clock import get_current_time
from common.fields import MAX_NAME_LENGTH

MIN_AGE = 3
MAX_AGE = 12


class Household(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="owned_households")
    created_at = models.DateTimeField(default=get_current_time)

    def __str__(self) -> str:
        return f"Household {self.id}"


class Role(models.TextChoices):
    OWNER = "owner"
    COPARENT = "coparent"


class Member(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4)
    household = models.ForeignKey(Household, on_delete=models.CASCADE, related_name="members")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="members")
    role = models.CharField(max_length=16, choices=Role)
    joined_at = models.DateTimeField(default=get_current_time)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["household", "user"], name="one_member_per_user"),
            models.UniqueConstraint(
                fields=["household"],
                condition=models.Q(role=Role.OWNER),
                name="one_owner_per_household",
            ),
        ]

    def __str__(self) -> str:
        return f"Member {self.id}"


class Child(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4)
    household = models.ForeignKey(Household, on_delete=models.CASCADE, related_name="children")
    nickname = models.CharField(max_length=MAX_NAME_LENGTH)
    age = models.PositiveSmallIntegerField()
    created_at = models.DateTimeField(default=get_current_time)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(age__range=(MIN_AGE, MAX_AGE)), name="child_age_in_range"
            )
        ]

    def __str__(self) -> str:
        return f"Child {self.id}"
