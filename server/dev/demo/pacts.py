from datetime import time, timedelta

from dev.demo.couple import DemoCouple
from evenkeel.pacts.models import Pact, PactChange, PactStatus
from evenkeel.pacts.terms import apply_terms, dump_terms


def add_demo_pacts(demo: DemoCouple) -> None:
    """Add four active pacts, of which only "Bins out" occurs today, and a paused one."""
    # Title, owner, days after today, time, minutes and status.
    rows = [
        ("Bins out", demo.alex, [0], time(19, 30), 10, PactStatus.ACTIVE),
        ("Cook dinner", demo.sam, [1, 3, 5], time(18), 45, PactStatus.ACTIVE),
        ("Walk the dog", demo.alex, [1, 2, 4, 6], time(8, 30), 25, PactStatus.ACTIVE),
        ("Grocery run", demo.sam, [2], time(17), 60, PactStatus.ACTIVE),
        ("Water the garden", demo.sam, [3, 6], time(9), 15, PactStatus.PAUSED),
    ]
    pacts = []
    for index, (title, owner, day_offsets, start_time, minutes, status) in enumerate(rows):
        pact = Pact(
            couple=demo.couple,
            user=owner,
            proposed_by=owner,
            changed_by=owner,
            owner_user=owner,
            weekdays=sorted(
                (demo.today + timedelta(offset)).isoweekday() for offset in day_offsets
            ),
            time=start_time,
            alert_lead_min=30,
            minutes=minutes,
            status=status,
            last_change=PactChange.AGREED if status == PactStatus.ACTIVE else PactChange.PAUSED,
            agreed_on=demo.today - timedelta(weeks=2),
            created_at=demo.now - timedelta(weeks=2, days=index),
        )
        apply_terms(pact, user=owner, terms={"title": title})
        pact.agreed_terms = dump_terms(pact)
        pacts.append(pact)
    Pact.objects.bulk_create(pacts)
