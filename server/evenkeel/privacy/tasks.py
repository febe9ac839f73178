from datetime import timedelta
from uuid import UUID

from celery import shared_task

from evenkeel.core.jobs import schedule_task
from evenkeel.privacy.models import AccountDeletion
from evenkeel.privacy.purge import purge_user


@shared_task
def purge_deleted_account(*, user_id: UUID) -> None:
    if deletion := AccountDeletion.objects.select_related("user").filter(user=user_id).first():
        purge_user(user=deletion.user)


@shared_task
def dispatch_pending_purges() -> None:
    """Pick up the purges that failed, were interrupted or were never enqueued."""
    for user_id in AccountDeletion.objects.values_list("user", flat=True):
        purge_deleted_account.delay(user_id=user_id)


schedule_task(dispatch_pending_purges, every=timedelta(hours=1))
