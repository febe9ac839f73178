"""Builders for week summaries, and twelve very different weeks."""

from dataclasses import replace
from datetime import date, timedelta

from evenkeel.ai.tagging import classify_titles_locally
from evenkeel.stories.generation import Commitment, WeekEntry, WeekSummary

START_DATE = date(2026, 12, 28)


def build_entry(title, author_index=0, weekday=0, **overrides):
    [task] = classify_titles_locally([title])
    fields = {"minutes": task.minutes, "area": task.area, "icon": task.icon} | overrides
    return WeekEntry(title=title, author_index=author_index, weekday=weekday, **fields)


def build_summary(*entries, **overrides):
    fields = {"seed": 1, "start_date": START_DATE, "names": ("Sam", "Alex")} | overrides
    return WeekSummary(entries=entries, **fields)


def build_ordinary_summary(*extra_entries, **overrides):
    """Return a week with three short, unrelated tasks and `extra_entries`."""
    return build_summary(
        build_entry("dishes", 0, 0, minutes=20),
        build_entry("paid the bills", 1, 2, minutes=15),
        build_entry("made the bed", 1, 4, minutes=5),
        *extra_entries,
        **overrides,
    )


def build_repeated_entries(title, author_indexes):
    """Return one entry a day from Monday on, one for each of `author_indexes`."""
    return [build_entry(title, index, weekday) for weekday, index in enumerate(author_indexes)]


def shift_week(summary, week_count):
    return replace(summary, start_date=summary.start_date + timedelta(weeks=week_count))


def build_sample_weeks():
    summaries = [
        build_summary(
            *build_repeated_entries("laundry", [0, 1, 0, 1]),
            *build_repeated_entries("cooked dinner", [1, 0, 1, 1, 0]),
            *build_repeated_entries("bedtime", [0, 0, 0]),
            build_entry("school forms", 1, 2),
            build_entry("booked the dentist", 1, 3),
        ),
        build_summary(
            build_entry("FINALLY cleaned the oven!!", 0, 5, minutes=90, is_first_time=True),
            build_entry("dishes", 1, 1),
            build_entry("groceries", 1, 5),
            names=("Priya", "Tom"),
        ),
        build_summary(
            *build_repeated_entries("walked the dog", [0, 1, 0, 1, 0, 1, 1]),
            build_entry("mow lawn", 0, 5),
            build_entry("Planted tomatoes 🍅", 1, 6, is_first_time=True),
            build_entry("bins", 0, 1),
            kept_pacts=(Commitment(doer_index=0, title="Bins"),),
            names=("Noor", "Élodie"),
        ),
        build_summary(
            build_entry("did our taxes", 1, 6, minutes=200),
            build_entry("paid water bill", 0, 0),
            build_entry("renew car insurance", 0, 2),
            build_entry("called the plumber", 0, 3),
            build_entry("fixed the wifi", 1, 3),
            names=("Jo", "Marcus"),
        ),
        build_summary(
            build_entry("vacuumed", 0, 0),
            build_entry("fed the cat", 0, 2),
            build_entry("watered plants", 0, 3),
            build_entry("changed the sheets", 0, 6),
            names=("Ren", "Kai"),
        ),
        build_summary(
            build_entry("listened after a hard day", 0, 1),
            build_entry("called her mom", 1, 3),
            build_entry("bought the anniversary present", 1, 4, is_title_hidden=True),
            names=("Dana", "Lee"),
        ),
        build_summary(
            *build_repeated_entries("shoveled snow", [1, 0, 1]),
            build_entry("made soup", 0, 2),
            build_entry("picked up the prescription", 1, 3),
            completed_requests=(Commitment(doer_index=1, title="pick up the prescription"),),
            names=("Åsa", "Женя"),
        ),
        build_summary(
            *build_repeated_entries("diapers", [0, 1, 0, 1, 0, 1, 0]),
            *build_repeated_entries("bath time", [1, 1, 0]),
            build_entry("read Mia a story", 0, 4),
            build_entry("assembled the crib", 1, 5, minutes=120),
            names=("Chris", "Mateo"),
        ),
        build_summary(
            build_entry("planned the birthday party", 0, 1, minutes=75),
            build_entry("baked a cake", 1, 4, minutes=55, is_first_time=True),
            build_entry("wrapped presents", 0, 4),
            build_entry("put up decorations", 1, 5),
            build_entry("tidied up", 1, 6),
            names=("Amara", "Ben"),
        ),
        build_summary(
            build_entry("booked flights", 0, 0),
            build_entry("packed the bags", 1, 4),
            build_entry("washed the car", 1, 3),
            build_entry("compared hotels", 0, 1),
            build_entry("post office", 0, 2),
            names=("Yuki", "Oli 🌻"),
        ),
        build_summary(
            build_entry("painted the hallway", 0, 5, minutes=300),
            build_entry("fixed the leaky tap", 1, 5, is_first_time=True),
            build_entry("hardware store", 1, 5),
            build_entry("that thing w/ the shelf", 0, 5),
            names=("Mary Jane", "Zed"),
        ),
        build_summary(
            *build_repeated_entries("dishes", [0, 1, 1, 0, 1, 0, 1]),
            *build_repeated_entries("school run", [0, 0, 1, 0, 1]),
            build_entry("cleaned out the garage", 1, 6, minutes=180),
            build_entry("Costco run", 0, 5),
            build_entry("scrubbed the shower", 1, 2),
            build_entry("descaled the kettle", 0, 3, is_first_time=True),
            build_entry("pep talk before the interview", 0, 1),
            completed_requests=(Commitment(doer_index=0, title="Folded the laundry"),),
            kept_pacts=(Commitment(doer_index=1, title="Take out the recycling"),),
            names=("Imani", "Theo"),
        ),
    ]
    return [shift_week(summary, index) for index, summary in enumerate(summaries)]
