from uuid import UUID

from django.db import transaction
from django.utils import timezone

from evenkeel.accounts.models import Session, User
from evenkeel.core.database import execute_sql
from evenkeel.core.jobs import enqueue_task
from evenkeel.couples.models import Couple
from evenkeel.push.gateway import get_push_gateway
from evenkeel.push.tasks import deliver_push, register_push_token

ADD_PUSH_SQL = """
    INSERT INTO push_pendingpush (
        couple_id, recipient_id, sender_id, kind, item_id, body, due_at, created_at
    ) VALUES (
        %(couple_id)s, %(recipient_id)s, %(sender_id)s, %(kind)s, %(item_id)s, %(body)s,
        %(now)s, %(now)s
    ) RETURNING id
"""


@transaction.atomic
def set_push_token(*, session: Session, token: str, platform: str) -> None:
    """Move `token` to `session`, so that a phone gets only its current user's pushes."""
    Session.objects.filter(push_token=token).update(push_token="", push_platform="")
    Session.objects.filter(id=session.id).update(push_token=token, push_platform=platform)
    enqueue_task(register_push_token, user_id=session.user_id, token=token, platform=platform)


def queue_push(
    *, couple: Couple, recipient_id: UUID, sender: User | None, kind: str, item_id: UUID, body: str
) -> None:
    """Store a push in the caller's transaction and deliver it after the commit."""
    if get_push_gateway() is None:
        return
    [(push_id,)] = execute_sql(
        ADD_PUSH_SQL,
        couple_id=couple.id,
        recipient_id=recipient_id,
        sender_id=sender.id if sender else None,
        kind=str(kind),
        item_id=item_id,
        body=body,
        now=timezone.now(),
    )
    enqueue_task(deliver_push, push_id=push_id)
