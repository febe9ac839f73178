from datetime import timedelta

from dev.demo.couple import DemoCouple
from evenkeel.gratitude.models import Gratitude

# Alex's and Sam's notes, from today backward. None is a day without a note.
DAILY_NOTES = (
    (None, "You warmed up the car before I even found my keys."),
    ("Soup on the stove when I got home.", "Ten quiet minutes with coffee and you."),
    ("You called the plumber so I didn’t have to.", "The sun came out right at lunch."),
    ("Clean sheets. That’s it, that’s the note.", "You laughed at my worst joke. Twice."),
    (
        "You noticed I was running on empty, took the list out of my hand and sent me for a "
        "walk. I came back a nicer person.",
        "A whole evening with nowhere to be.",
    ),
    ("Pancakes, even the burnt one.", "Our long walk by the river."),
    ("The library had my book in.", None),
    ("Your text in the middle of that meeting.", "You saved me the last dumpling."),
    ("Warm socks off the radiator.", "Mom sounded so happy on the phone."),
    (None, "Sleeping in, and nobody minding."),
    ("We fixed the wobbly shelf!", "You held the flashlight very well."),
    ("A seat on the train, both ways.", "The smell of your banana bread."),
    ("You listened without fixing it.", "Finding twenty dollars in my coat."),
    ("Movie night under the big blanket.", "That we still make each other laugh."),
)


def add_demo_gratitude(demo: DemoCouple) -> None:
    """Add two weeks of notes. Alex has not written today's yet."""
    Gratitude.objects.bulk_create(
        Gratitude(
            couple=demo.couple,
            user=user,
            text=text,
            date=demo.today - timedelta(days=days_ago),
            created_at=demo.now - timedelta(days=days_ago),
        )
        for days_ago, texts in enumerate(DAILY_NOTES)
        for user, text in zip((demo.alex, demo.sam), texts, strict=True)
        if text
    )
