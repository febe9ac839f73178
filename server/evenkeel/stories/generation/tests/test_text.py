import re

import pytest

from evenkeel.ai.tagging import Area, TaskIcon
from evenkeel.stories.generation import Commitment
from evenkeel.stories.generation.templates import load_topics, spell_duration
from evenkeel.stories.generation.tests.sample_weeks import (
    build_entry,
    build_ordinary_summary,
    build_repeated_entries,
    build_sample_weeks,
    build_summary,
    shift_week,
)
from evenkeel.stories.generation.text import write_story_text


def write_variants(summary):
    """Return the title and text of the same entries in enough weeks to use every template."""
    stories = (write_story_text(shift_week(summary, index)) for index in range(12))
    return [f"{story.title}\n{story.text}" for story in stories]


def test_text_has_several_paragraphs():
    assert len(write_story_text(build_ordinary_summary()).text.split("\n\n")) > 1


def test_repeated_task_is_counted():
    summary = build_ordinary_summary(*build_repeated_entries("laundry", [0, 1, 0, 1]))
    for story in write_variants(summary):
        assert re.search(r"(laundry|hamper)[^.]* four (rounds|times)", story)


def test_big_job_has_its_author_and_duration():
    summary = build_ordinary_summary(build_entry("painted the hallway", 1, minutes=180))
    for story in write_variants(summary):
        [sentence] = [part for part in story.split(".") if "painted the hallway" in part]
        assert "Alex" in sentence
        assert "three hours" in sentence


def test_first_time_task_gives_the_story_its_title():
    entry = build_entry("FINALLY cleaned the oven!!", minutes=30, is_first_time=True)
    assert "the oven" in write_story_text(build_ordinary_summary(entry)).title


@pytest.mark.parametrize("field_name", ["completed_requests", "kept_pacts"])
def test_commitment_is_credited_to_its_doer(field_name):
    summary = build_ordinary_summary(**{field_name: (Commitment(doer_index=1, title="Mow lawn"),)})
    for story in write_variants(summary):
        assert re.search(r"Alex[^.]* mowed the lawn", story)


def test_task_of_both_partners_is_credited_to_both_in_one_sentence():
    summary = build_ordinary_summary(*build_repeated_entries("walked the dog", [0, 1]))
    for story in write_variants(summary):
        [sentence] = [part for part in story.split(".") if "walked the dog" in part]
        assert "Sam and Alex" in sentence


def test_request_and_its_entry_are_mentioned_once():
    summary = build_ordinary_summary(
        build_entry("mowed the lawn", 1, minutes=30),
        completed_requests=(Commitment(doer_index=1, title="Mow lawn"),),
    )
    assert write_story_text(summary).text.count("mowed the lawn") == 1


@pytest.mark.parametrize(
    ("title", "fields"),
    [
        ("polished the telescope", {"is_title_hidden": True}),
        ("talked about the telescope", {"area": Area.EMOTIONAL}),
        ("talked about the telescope", {"area": Area.PARENTING, "icon": TaskIcon.SUPPORT}),
        ("sold the telescope for the funeral", {}),
    ],
)
def test_private_title_is_not_quoted(title, fields):
    summary = build_ordinary_summary(build_entry(title, minutes=300, is_first_time=True, **fields))
    assert "telescope" not in "".join(write_variants(summary))


def test_story_does_not_depend_on_the_subject_of_hidden_entries():
    gifts = [build_entry("bought a gift", minutes=90, is_title_hidden=True)] * 3
    talks = [build_entry("listened to a worry", minutes=90, is_title_hidden=True)] * 3
    assert write_variants(build_ordinary_summary(*gifts)) == write_variants(
        build_ordinary_summary(*talks)
    )


def test_request_whose_entry_is_hidden_is_not_quoted():
    summary = build_ordinary_summary(
        build_entry("polished the telescope", is_title_hidden=True),
        completed_requests=(Commitment(doer_index=0, title="Polish the telescope"),),
    )
    assert "telescope" not in "".join(write_variants(summary))


def test_emotional_support_pact_is_not_quoted():
    summary = build_ordinary_summary(
        kept_pacts=(Commitment(doer_index=0, title="Give a pep talk"),)
    )
    assert "pep talk" not in "".join(write_variants(summary))


def test_partner_without_entries_is_named_only_together_with_the_other():
    summary = build_summary(*build_repeated_entries("dishes", [0, 0, 0]))
    for story in write_variants(summary):
        assert story.count("Alex") == story.count("Sam and Alex") == 1


def test_story_does_not_depend_on_the_split():
    mostly_sam = build_summary(*build_repeated_entries("dishes", [0, 1, 0, 0, 0, 0, 0]))
    mostly_alex = build_summary(*build_repeated_entries("dishes", [0, 1, 1, 1, 1, 1, 1]))
    assert write_variants(mostly_sam) == write_variants(mostly_alex)


def test_placeholder_in_a_name_stays_text():
    summary = build_ordinary_summary(names=("{task}", "{0}"))
    assert "{task} and {0}" in write_story_text(summary).text


def test_identical_weeks_get_different_stories():
    stories = write_variants(build_ordinary_summary())
    assert len(set(stories)) == len(stories)


def test_different_weeks_get_different_titles():
    titles = [write_story_text(summary).title for summary in build_sample_weeks()]
    assert len(set(titles)) == len(titles)


def test_every_quotable_icon_has_a_topic():
    assert set(load_topics()) == set(TaskIcon) - {TaskIcon.SUPPORT}


@pytest.mark.parametrize(
    ("minutes", "expected"),
    [
        (3, "three minutes"),
        (60, "an hour"),
        (90, "90 minutes"),
        (120, "two hours"),
        (155, "more than two hours"),
        (170, "nearly three hours"),
    ],
)
def test_duration_is_spelled_for_prose(minutes, expected):
    assert spell_duration(minutes) == expected
