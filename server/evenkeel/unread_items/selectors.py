from datetime import timedelta

from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.couples.selectors import list_couple_records
from evenkeel.unread_items.kinds import UnreadKind
from evenkeel.unread_items.models import UnreadItem

MAX_UNREAD_ITEMS = 100
# Home shows two items, and those that stay unopened must not hide every newer one.
RECENT_PERIOD = timedelta(days=2)
RANK_BY_KIND = {kind: rank for rank, kind in enumerate(UnreadKind.values)}


def list_unread_items(*, viewer: User) -> list[UnreadItem]:
    """Return the viewer's latest items: recent ones first, then by importance, then the newest."""
    items = list_couple_records(UnreadItem, viewer=viewer).filter(recipient=viewer)
    latest_items = items.order_by("-created_at")[:MAX_UNREAD_ITEMS]
    cutoff = timezone.now() - RECENT_PERIOD
    return sorted(
        latest_items, key=lambda item: (item.created_at < cutoff, RANK_BY_KIND[item.kind])
    )
