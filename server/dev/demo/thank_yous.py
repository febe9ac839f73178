from datetime import timedelta

from dev.demo.couple import DemoCouple
from dev.demo.entries import list_demo_entries
from evenkeel.thank_yous.models import ThankYou

# Each title is a one-off entry of an earlier week.
TEXT_BY_ENTRY_TITLE = {
    "Cleaned the oven": "Four years, and I never knew it had a light in it.",
    "Fixed the leaky faucet": "The silence is beautiful.",
    "Took the dog to the vet": "",
    "Planned Mia’s birthday party": "She’ll remember that day for years. So will I.",
}


def add_demo_thank_yous(demo: DemoCouple) -> None:
    entry_thank_yous = [
        ThankYou(
            couple=demo.couple,
            user=demo.sam if entry.user_id == demo.alex.id else demo.alex,
            entry=entry,
            text=TEXT_BY_ENTRY_TITLE[entry.title],
            created_at=entry.done_at + timedelta(hours=2),
        )
        for entry in list_demo_entries(demo, TEXT_BY_ENTRY_TITLE)
    ]
    note_thank_you = ThankYou(
        couple=demo.couple,
        user=demo.sam,
        text="For the coffee that was waiting when I got up.",
        created_at=demo.now - timedelta(hours=5),
    )
    ThankYou.objects.bulk_create([*entry_thank_yous, note_thank_you])
