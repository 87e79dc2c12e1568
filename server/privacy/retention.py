from datetime import timedelta
from typing import Any

from django.core.files.storage import default_storage
from django.db.models import QuerySet

from privacy.models import EXPORT_DIRECTORY, Export

HISTORY_RETENTION = timedelta(days=90)
DELETION_BATCH_SIZE = 5000


def delete_in_batches(rows: QuerySet[Any], batch_size: int = DELETION_BATCH_SIZE) -> None:
    """Delete `rows` in separate short transactions."""
    while ids := list(rows.values_list("pk", flat=True)[:batch_size]):
        rows.filter(pk__in=ids).delete()


def delete_orphaned_export_files() -> None:
    """Delete the files that outlived their rows because the storage was unavailable."""
    try:
        _, base_names = default_storage.listdir(EXPORT_DIRECTORY)
    except FileNotFoundError:
        return
    # A row precedes its file, so reading the rows second never misses that of a listed file.
    referenced_names = {export.file_name for export in Export.objects.only("id")}
    for file_name in {f"{EXPORT_DIRECTORY}/{name}" for name in base_names} - referenced_names:
        default_storage.delete(file_name)
