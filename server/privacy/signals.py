from typing import Any

from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from privacy.models import Export


@receiver(post_delete, sender=Export)
def delete_export_file(instance: Export, **kwargs: Any) -> None:
    """A storage failure does not undo the deletion: `delete_expired_exports` retries it."""
    file_name = instance.file_name
    transaction.on_commit(lambda: default_storage.delete(file_name), robust=True)
