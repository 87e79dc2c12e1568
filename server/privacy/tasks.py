from tempfile import TemporaryFile
from uuid import UUID

from celery import shared_task
from django.core.files import File
from django.core.files.storage import default_storage

from activity.models import ActivityEntry, LearningEvent
from commands.models import Command
from common.clock import get_current_time
from privacy.export_format import write_export
from privacy.models import EXPORT_LIFETIME, Export, ExportStatus
from privacy.retention import HISTORY_RETENTION, delete_in_batches, delete_orphaned_export_files
from realtime.publishing import notify_parents


@shared_task
def build_export(export_id: UUID) -> None:
    exports = Export.objects.filter(pk=export_id)
    export = exports.filter_pending().select_related("household__membership").first()
    if export is None:
        return
    try:
        with TemporaryFile() as file:
            write_export(export.household, file)
            default_storage.save(export.file_name, File(file))
    except Exception:
        exports.update(status=ExportStatus.FAILED)
        raise
    else:
        expires_at = get_current_time() + EXPORT_LIFETIME
        if not exports.update(status=ExportStatus.READY, expires_at=expires_at):
            # A deletion removed the row while the file was being written.
            default_storage.delete(export.file_name)
    finally:
        notify_parents(household_id=export.household_id)


@shared_task
def delete_expired_exports() -> None:
    Export.objects.exclude(pk__in=Export.objects.filter_unexpired()).delete()
    delete_orphaned_export_files()


@shared_task
def delete_expired_history() -> None:
    now = get_current_time()
    # The upper bound covers rows from a tablet with a wrong date, which would never expire.
    retained_range = (now - HISTORY_RETENTION, now + HISTORY_RETENTION)
    delete_in_batches(ActivityEntry.objects.exclude(at__range=retained_range))
    delete_in_batches(LearningEvent.objects.exclude(completed_at__range=retained_range))
    delete_in_batches(Command.objects.exclude(created_at__range=retained_range))
