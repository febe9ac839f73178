import pytest

from evenkeel.help_requests.wording import ParsedTask, build_entry_title, parse_task


@pytest.mark.parametrize(
    ("task", "expected_phrase", "expected_window"),
    [
        ("Cook dinner", "cook dinner", None),
        ("  DISHES  ", "do the dishes", None),
        ("car insurance", "take care of the car insurance", None),
        ("Could you please walk the dog tonight?", "walk the dog", "tonight"),
        ("would you mind folding the laundry", "fold the laundry", None),
        ("call the plumber tomorrow, thanks!", "call the plumber", "tomorrow"),
        ("I’ll mow the lawn This Weekend", "mow the lawn", "weekend"),
    ],
)
def test_typed_task_becomes_a_phrase_and_a_window(task, expected_phrase, expected_window):
    assert parse_task(task) == ParsedTask(expected_phrase, expected_window)


@pytest.mark.parametrize(
    "task", ["The sink is leaking", "We’re out of milk", "Vet tomorrow at 9", "Bins! Both of them"]
)
def test_statement_has_no_phrase(task):
    assert parse_task(task).phrase == ""


def test_longer_text_without_a_known_verb_has_no_phrase():
    assert parse_task("lavar los platos").phrase == ""


def test_day_that_belongs_to_the_task_is_not_its_window():
    assert parse_task("pack lunch for tomorrow").window is None


@pytest.mark.parametrize(
    ("task", "expected"),
    [
        ("Cook dinner", "Cooked dinner"),
        ("dishes", "Did the dishes"),
        ("can you take out the trash tonight?", "Took out the trash"),
        ("Pack Mia’s lunch", "Packed Mia’s lunch"),
        ("wash the car and mow the lawn", "Wash the car and mow the lawn"),
        ("the sink is leaking", "The sink is leaking"),
        ("X" * 120, "X" * 120),
    ],
)
def test_entry_title(task, expected):
    assert build_entry_title(task=task, phrase=parse_task(task).phrase) == expected
