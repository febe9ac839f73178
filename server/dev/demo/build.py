"""Builds the demo couple, Alex and Sam, with content in every feature."""

from datetime import timedelta
from functools import cache

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils.timezone import now

from dev.demo.couple import DemoCouple
from dev.demo.date_ideas import add_demo_date_ideas
from dev.demo.entries import add_demo_entries
from dev.demo.feelings import add_demo_feelings
from dev.demo.gratitude import add_demo_gratitude
from dev.demo.help_requests import add_demo_help_requests
from dev.demo.moments import add_demo_moments
from dev.demo.pacts import add_demo_pacts
from dev.demo.questions import add_demo_questions
from dev.demo.stories import add_demo_stories
from dev.demo.surprise_cards import add_demo_surprise_cards
from dev.demo.thank_yous import add_demo_thank_yous
from dev.demo.todos import add_demo_todos
from evenkeel.accounts.models import User
from evenkeel.couples.models import Couple

DEMO_PASSWORD = "evenkeel-demo"
DEMO_TIMEZONE = "America/New_York"

# Stories come last, because they are written from the other features' records.
DEMO_STEPS = (
    add_demo_entries,
    add_demo_help_requests,
    add_demo_feelings,
    add_demo_thank_yous,
    add_demo_pacts,
    add_demo_todos,
    add_demo_gratitude,
    add_demo_moments,
    add_demo_questions,
    add_demo_surprise_cards,
    add_demo_date_ideas,
    add_demo_stories,
)


def has_demo_account() -> bool:
    return User.objects.filter(email__in=["alex@example.com", "sam@example.com"]).exists()


@transaction.atomic
def build_demo_couple(*, email_suffix: str = "", timezone: str = DEMO_TIMEZONE) -> DemoCouple:
    def create_member(name: str, interests: list[str]) -> User:
        return User.objects.create(
            email=f"{name.lower()}{email_suffix}@example.com",
            password=hash_demo_password(),
            display_name=name,
            interests=interests,
            city="Boston",
            timezone=timezone,
        )

    alex = create_member("Alex", ["cooking", "hiking", "live music", "books"])
    sam = create_member("Sam", ["hiking", "movies", "board games", "coffee"])
    couple = Couple.objects.create(
        inviter=alex, invitee=sam, timezone=timezone, paired_at=now() - timedelta(weeks=7)
    )
    couple.current_members.add(alex, sam)

    demo = DemoCouple(couple=couple, alex=alex, sam=sam, now=now())
    for add_demo_records in DEMO_STEPS:
        add_demo_records(demo)
    return demo


@cache
def hash_demo_password() -> str:
    return make_password(DEMO_PASSWORD)
