from evenkeel.accounts.models import User
from evenkeel.couples.selectors import list_couple_records
from evenkeel.unread_items.kinds import UnreadKind
from evenkeel.unread_items.models import UnreadItem

MAX_UNREAD_ITEMS = 100
RANK_BY_KIND = {kind: rank for rank, kind in enumerate(UnreadKind.values)}


def list_unread_items(*, viewer: User) -> list[UnreadItem]:
    """Return the viewer's latest items: the most important kind first, then the newest."""
    items = list_couple_records(UnreadItem, viewer=viewer).filter(recipient=viewer)
    latest_items = items.order_by("-created_at")[:MAX_UNREAD_ITEMS]
    return sorted(latest_items, key=lambda item: RANK_BY_KIND[item.kind])
