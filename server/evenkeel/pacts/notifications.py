"""How a change to a pact reaches both partners' apps."""

from evenkeel.accounts.models import User
from evenkeel.couples.events import publish_record_change
from evenkeel.pacts.models import Pact, PactChange, PactStatus
from evenkeel.unread_items.kinds import UnreadKind
from evenkeel.unread_items.services import notify_partner, remove_unread_items


def save_pact_change(pact: Pact, *, user: User, change: PactChange) -> None:
    """Save `pact`, and replace its outdated unread items with one for the user's partner."""
    pact.last_change = change
    pact.changed_by = user
    pact.save()
    if pact.status == PactStatus.ACTIVE:  # An unread skip is still relevant.
        outdated_kinds = [UnreadKind.PACT_PROPOSAL, UnreadKind.PACT_UPDATE]
        remove_unread_items(item_id=pact.id, kinds=outdated_kinds)
    else:
        remove_unread_items(item_id=pact.id)
    is_proposal = pact.status == PactStatus.PROPOSED
    kind = UnreadKind.PACT_PROPOSAL if is_proposal else UnreadKind.PACT_UPDATE
    notify_partner(sender=user, kind=kind, item_id=pact.id)
    publish_pact_event(pact)


def publish_pact_event(pact: Pact) -> None:
    publish_record_change(resource="pacts", record=pact)
