import pytest

from evenkeel.ai.tests.speech import TYPICAL_HINT_PHRASES, synthesize_speech, transcribe_samples
from evenkeel.ai.transcription.bias import HouseholdBias, WordScorer
from evenkeel.ai.transcription.household_vocabulary import build_household_vocabulary


@pytest.fixture(scope="module")
def vocabulary():
    return build_household_vocabulary()


@pytest.fixture(scope="module")
def bias(vocabulary):
    return HouseholdBias(scorer=WordScorer(vocabulary), hint_phrases=["Priya"])


@pytest.mark.parametrize("voice", ["slt", "rms"])
@pytest.mark.parametrize(
    "sentence", ["vacuumed the living room", "emptied the dishwasher", "scrubbed the shower"]
)
def test_household_task_is_recognized(sentence, voice):
    assert transcribe_samples(synthesize_speech(sentence, voice=voice)) == sentence


def test_hint_phrase_corrects_misheard_title():
    samples = synthesize_speech("fed the axolotl")

    assert transcribe_samples(samples, hint_phrases=None) != "fed the axolotl"
    assert transcribe_samples(samples, hint_phrases=["Fed the axolotl"]) == "fed the axolotl"


@pytest.mark.parametrize(
    "sentence", ["folded the trousers", "emptied the dehumidifier", "waxed the skis"]
)
def test_unusual_task_is_not_replaced_by_frequent_one(sentence):
    samples = synthesize_speech(sentence)

    assert transcribe_samples(samples, hint_phrases=TYPICAL_HINT_PHRASES) == sentence


def test_hint_phrases_without_words_are_ignored():
    samples = synthesize_speech("folded the laundry")

    assert transcribe_samples(samples, hint_phrases=["", "!!", "🧺"]) == "folded the laundry"


@pytest.mark.parametrize(
    ("expected_text", "misheard_text"),
    [
        ("for ten minutes ", "four tin minutes "),
        ("on sunday ", "on sundae "),
        ("called priya ", "called pria "),
    ],
)
def test_duration_day_and_name_outscore_similar_sounds(bias, expected_text, misheard_text):
    assert bias.score_text(expected_text) > bias.score_text(misheard_text)


def test_prefix_of_known_word_is_credited_until_word_ends(bias):
    assert bias.score_text("vacu") > 0 > bias.score_text("vacu ")


def test_repeated_phrase_does_not_raise_score(bias):
    assert bias.score_text("walked the dog the dog ") <= bias.score_text("walked the dog ")


@pytest.mark.parametrize(
    "verb", ["baked", "dried", "mopped", "unclogged", "cooked", "swept", "put"]
)
def test_vocabulary_contains_past_tense(vocabulary, verb):
    assert verb in vocabulary.past_tense_verbs
