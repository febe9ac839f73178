"""Recognition of verb forms."""

from functools import cache

from evenkeel.ai.tagging.lexicon import load_verbs_by_class
from evenkeel.ai.tagging.words import BASE_FORM_BY_IRREGULAR_VERB, remove_tense_suffix, stem_word

_ENDINGS_WITH_SILENT_E = ("at", "iz", "is", "bl", "gl", "tl", "v", "c", "u", "ur", "dg", "rg")


@cache
def _load_base_form_by_stem() -> dict[str, str]:
    return {stem_word(verb): verb for verbs in load_verbs_by_class().values() for verb in verbs}


def is_past_form(word: str) -> bool:
    is_regular_past = word.endswith("ed") and remove_tense_suffix(word) != word
    return is_regular_past or word in BASE_FORM_BY_IRREGULAR_VERB


def find_base_form(word: str) -> str | None:
    """Return the base form of the lower-case `word`, or None if it is not a verb.

    A form in -s counts as a plural noun, as "plants" and "returns" are in a title.
    """
    prefix, hyphen, verb = word.rpartition("-")
    if verb.endswith("s") and not verb.endswith("ss"):
        return None
    base_form = BASE_FORM_BY_IRREGULAR_VERB.get(verb) or _load_base_form_by_stem().get(
        stem_word(verb)
    )
    if base_form is None and is_past_form(verb):
        base_form = _infer_base_form(verb)
    return None if base_form is None else prefix + hyphen + base_form


def _infer_base_form(past_form: str) -> str:
    """Apply English spelling rules to a regular verb that the lexicon lacks."""
    if past_form.endswith("ied"):
        return f"{past_form.removesuffix('ied')}y"
    stem = remove_tense_suffix(past_form)
    return f"{stem}e" if stem.endswith(_ENDINGS_WITH_SILENT_E) else stem
