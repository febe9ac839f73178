from collections.abc import Iterable
from uuid import UUID

from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.core.database import execute_sql
from evenkeel.core.events import publish_event
from evenkeel.couples.models import Couple
from evenkeel.push.models import PendingPush
from evenkeel.push.services import queue_push
from evenkeel.unread_items.kinds import PUSH_BODY_BY_KIND, UnreadKind
from evenkeel.unread_items.models import UnreadItem

ADD_ITEM_SQL = """
    INSERT INTO unread_items_unreaditem (id, couple_id, recipient_id, kind, item_id, created_at)
    VALUES (gen_random_uuid(), %(couple_id)s, %(recipient_id)s, %(kind)s, %(item_id)s, %(now)s)
    ON CONFLICT (item_id, kind, recipient_id) DO UPDATE SET created_at = excluded.created_at
"""
REMOVE_ITEMS_SQL = """
    WITH removed_pushes AS (
        DELETE FROM push_pendingpush WHERE item_id = %(item_id)s AND kind = ANY(%(kinds)s)
    )
    DELETE FROM unread_items_unreaditem WHERE item_id = %(item_id)s AND kind = ANY(%(kinds)s)
    RETURNING recipient_id
"""


def notify_partner(*, sender: User, kind: UnreadKind, item_id: UUID) -> None:
    """Give the sender's partner, if there is one, an unread item with its event and push."""
    couple, partner_id = sender.active_couple, sender.partner_id
    if couple and partner_id:
        add_unread_item(
            couple=couple, recipient_id=partner_id, kind=kind, item_id=item_id, sender=sender
        )


def add_unread_item(
    *,
    couple: Couple,
    recipient_id: UUID,
    kind: UnreadKind,
    item_id: UUID,
    sender: User | None = None,
) -> None:
    """Add an unread item, or renew the one that the recipient has for this kind and record."""
    execute_sql(
        ADD_ITEM_SQL,
        couple_id=couple.id,
        recipient_id=recipient_id,
        kind=str(kind),
        item_id=item_id,
        now=timezone.now(),
    )
    publish_event(resource="unread-items", record_id=item_id, user_ids=[recipient_id])
    if body := PUSH_BODY_BY_KIND.get(kind):
        queue_push(
            couple=couple,
            recipient_id=recipient_id,
            sender=sender,
            kind=kind,
            item_id=item_id,
            body=body,
        )


def remove_unread_items(*, item_id: UUID, kinds: Iterable[UnreadKind] = UnreadKind) -> None:
    """Withdraw a record's unread items and undelivered pushes: all, or those of `kinds`."""
    rows = execute_sql(REMOVE_ITEMS_SQL, item_id=item_id, kinds=list(map(str, kinds)))
    if recipient_ids := [recipient_id for (recipient_id,) in rows]:
        publish_event(resource="unread-items", record_id=item_id, user_ids=recipient_ids)


def mark_items_seen(*, user: User, item_ids: list[UUID]) -> None:
    """Remove the user's unread items and undelivered pushes for the records that they opened."""
    PendingPush.objects.filter(recipient=user, item_id__in=item_ids).delete()
    item_count, _ = UnreadItem.objects.filter(recipient=user, item_id__in=item_ids).delete()
    if item_count:
        publish_event(resource="unread-items", record_id=item_ids[0], user_ids=[user.id])
