"""Every call to the push gateway."""

from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from celery import shared_task
from django.utils import timezone

from evenkeel.core.jobs import schedule_task
from evenkeel.push.gateway import PushDevice, PushNotification, get_push_gateway
from evenkeel.push.models import PendingPush
from evenkeel.push.quiet_hours import delay_past_quiet_hours
from evenkeel.push.selectors import list_push_devices

RETRY_DELAY = timedelta(minutes=5)
# An older push is dropped; its unread item stays.
MAX_PUSH_AGE = timedelta(days=2)


@shared_task(autoretry_for=(Exception,), retry_backoff=30, max_retries=5)
def register_push_token(*, user_id: UUID, token: str, platform: str) -> None:
    if gateway := get_push_gateway():
        gateway.register_token(user_id=user_id, device=PushDevice(token, platform))


@shared_task
def deliver_push(*, push_id: int) -> None:
    now = timezone.now()
    rows = PendingPush.objects.filter(id=push_id)
    # Moving due_at claims the push, and schedules its retry in case this attempt fails.
    is_claimed = rows.filter(due_at__lte=now).update(due_at=now + RETRY_DELAY)
    push = rows.select_related("couple", "recipient", "sender").first() if is_claimed else None
    if push is None:
        return

    allowed_at = delay_past_quiet_hours(
        now,
        quiet_start=push.recipient.quiet_start,
        quiet_end=push.recipient.quiet_end,
        zone=ZoneInfo(push.recipient.timezone),
    )
    if allowed_at > now:
        rows.update(due_at=allowed_at)
        return
    if push.couple.is_active and now - push.created_at < MAX_PUSH_AGE:
        _send_push(push)
    rows.delete()


@shared_task
def deliver_due_pushes() -> None:
    """Pick up the pushes that quiet hours, a failing gateway or an unreachable broker delayed."""
    due_pushes = PendingPush.objects.filter(due_at__lte=timezone.now()).order_by("id")
    for push_id in due_pushes.values_list("id", flat=True):
        deliver_push.delay(push_id=push_id)


def _send_push(push: PendingPush) -> None:
    gateway = get_push_gateway()
    notification = PushNotification(
        user_id=push.recipient_id,
        devices=list_push_devices(push.recipient_id),
        title=(push.sender.display_name or "Your partner") if push.sender else "Evenkeel",
        body=push.body,
        data={"kind": push.kind, "itemId": str(push.item_id)},
    )
    if gateway and notification.devices:
        gateway.send_notification(notification)


schedule_task(deliver_due_pushes, every=timedelta(minutes=1))
