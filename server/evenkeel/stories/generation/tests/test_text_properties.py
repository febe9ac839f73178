import re
from itertools import cycle, islice

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from evenkeel.ai.tagging import Area, TaskIcon, load_corpus_phrases
from evenkeel.stories.generation import MAX_TITLE_LENGTH, Commitment, WeekEntry, WeekSummary
from evenkeel.stories.generation.tests.sample_weeks import START_DATE
from evenkeel.stories.generation.text import write_story_text

ANY_TITLES = st.one_of(
    st.sampled_from(load_corpus_phrases()),
    st.text(min_size=1, max_size=120),
    st.sampled_from(["a " * 59 + "aa", "x" * 120, "wash car and mow the front lawn"]),
)
ANY_NAMES = st.one_of(
    st.text(min_size=1, max_size=50).filter(str.strip),
    st.sampled_from(["Sam", "Mary Jane Watson", "a " * 24 + "aa", "W" * 50]),
)
# The first example fits the classifier.
without_deadline = settings(deadline=None, suppress_health_check=[HealthCheck.too_slow])


@st.composite
def generate_summaries(draw, titles=ANY_TITLES, names=ANY_NAMES):
    partner_indexes = st.integers(0, 1)
    entries = st.builds(
        WeekEntry,
        author_index=partner_indexes,
        title=titles,
        minutes=st.integers(1, 1440),
        area=st.sampled_from(Area),
        icon=st.sampled_from(TaskIcon),
        weekday=st.integers(0, 6),
        is_title_hidden=st.booleans(),
        is_first_time=st.booleans(),
    )
    commitments = st.lists(
        st.builds(Commitment, doer_index=partner_indexes, title=titles), max_size=2
    )
    distinct_entries = draw(st.lists(entries, min_size=1, max_size=20))
    entry_count = draw(st.sampled_from([3, 500]) | st.integers(3, 500))
    return WeekSummary(
        seed=draw(st.integers()),
        start_date=START_DATE,
        names=(draw(names), draw(names)),
        entries=tuple(islice(cycle(distinct_entries), entry_count)),
        completed_requests=tuple(draw(commitments)),
        kept_pacts=tuple(draw(commitments)),
    )


@without_deadline
@given(generate_summaries())
def test_text_has_80_to_140_words(summary):
    assert 80 <= len(write_story_text(summary).text.split()) <= 140


@without_deadline
@given(generate_summaries())
def test_title_is_within_its_length_limit(summary):
    assert 0 < len(write_story_text(summary).title) <= MAX_TITLE_LENGTH


@without_deadline
@given(generate_summaries())
def test_text_names_both_partners(summary):
    text = write_story_text(summary).text
    assert all(name in text for name in summary.short_names)


@without_deadline
@given(generate_summaries(titles=st.just("dishes"), names=st.just("Sam")))
def test_text_does_not_compare_the_partners(summary):
    comparison = r"%|\b(percent|split|half|owes?|winner|did (more|less|most|nothing))\b"
    assert not re.search(comparison, write_story_text(summary).text)
