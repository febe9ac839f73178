from datetime import timedelta

from django.utils.text import capfirst

from dev.demo.couple import DemoCouple
from dev.demo.entries import list_demo_entries
from evenkeel.entries.models import Entry
from evenkeel.help_requests.models import HelpRequest, RequestStatus
from evenkeel.help_requests.windows import Window, compute_expiry
from evenkeel.help_requests.wording import parse_task

REQUESTED_TITLES = ("Fixed the leaky faucet", "Took the dog to the vet")
OFFERED_TITLES = ("Cleared out the garage",)


def add_demo_help_requests(demo: DemoCouple) -> None:
    """Add the completed requests and offers behind some entries of earlier weeks."""
    entries = list_demo_entries(demo, REQUESTED_TITLES + OFFERED_TITLES)
    HelpRequest.objects.bulk_create(build_completed_request(demo, entry) for entry in entries)


def build_completed_request(demo: DemoCouple, entry: Entry) -> HelpRequest:
    doer, requester = (
        (demo.sam, demo.alex) if entry.user_id == demo.sam.id else (demo.alex, demo.sam)
    )
    phrase = parse_task(entry.title).phrase
    created_at = (entry.done_at - timedelta(hours=4)).astimezone(demo.couple.zone)
    return HelpRequest(
        couple=demo.couple,
        user=doer if entry.title in OFFERED_TITLES else requester,
        from_user=requester,
        to_user=doer,
        task=capfirst(phrase),
        phrase=phrase,
        minutes=entry.minutes,
        area=entry.area,
        tag=entry.tag,
        icon=entry.icon,
        window=Window.TODAY,
        status=RequestStatus.DONE,
        created_at=created_at,
        expires_at=compute_expiry(window=Window.TODAY, now=created_at),
        accepted_at=created_at,
        responded_at=created_at,
        completed_at=entry.done_at,
        entry_id=entry.id,
    )
