from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import receiver

from tablets.models import RemovedTablet, Tablet


@receiver(post_delete, sender=Tablet)
def record_tablet_removal(instance: Tablet, **kwargs: Any) -> None:
    """A signal also covers the rows that a cascade deletes."""
    RemovedTablet.objects.get_or_create(pk=instance.id)
