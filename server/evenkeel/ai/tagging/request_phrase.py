"""Conversion of a logged title to the imperative in "Could you ___ tonight?"."""

import re
from functools import cache

from evenkeel.ai.tagging.lexicon import find_terms, load_known_text
from evenkeel.ai.tagging.verbs import find_base_form, is_past_form
from evenkeel.ai.tagging.words import ARTICLES, CONJUNCTIONS, split_words, stem_word

_LEADING_FILLERS = re.compile(
    r"^(?:(?:i|we|i['’]ve|we['’]ve|just|finally|also|already|please|(?:need|had|have) to) )+", re.I
)
_TRAILING_TIME = re.compile(
    r"(?: (?:for )?(?:today|tonight|yesterday|again|earlier|last night"
    r"|this (?:morning|afternoon|evening)))+$",
    re.I,
)
_POSSESSIVE_SUFFIX = re.compile(r"['’]s?$")
_DETERMINERS = ARTICLES | {"my", "our", "your", "his", "her", "their", "some", "all", "both"}
_QUANTITY = re.compile(r"\d+|one|two|three|four|five")
_PARTICLES = frozenset({"up", "out", "off", "down", "away"})
_PREPOSITIONS = frozenset({"for", "with", "at", "in", "to", "from", "of", "on", "after", "before"})
# After a base-form verb, these make a noun compound: "water bill", "book club".
_COMPOUND_HEADS = frozenset(
    {"bill", "club", "run", "time", "date", "list", "pickup", "office", "sale", "change"}
    | {"practice", "training", "lesson", "lessons", "call", "calls", "cleaning", "keeping"}
)
# A household has one of each of these, so shorthand such as "empty dishwasher" implies "the".
_DEFINITE_CLASSES = frozenset(
    {"room", "fixture", "furniture", "appliance", "tableware", "waste"}
    | {"outdoors", "vehicle", "pet", "pet_item", "child", "professional"}
)
_PURCHASE_VERBS = frozenset({"buy", "purchase", "order"})
_NOUNS_BY_TEMPLATE = {
    "go to {}": "store supermarket market bank library pharmacy chemist office",
    "do {}": "dishes laundry groceries shop run walk pickup dropoff drop load wash clean cleanup "
    "prep paperwork admin housework chores taxes budget errands routine change feed time bedtime "
    "bathtime work research tidy",
    "take out {}": "trash garbage rubbish bins recycling compost",
    "pay {}": "bill rent mortgage",
    "clean {}": "kitchen bathroom toilet oven fridge windows floors gutters litter",
    "make {}": "breakfast brunch lunch dinner supper bed list",
    "empty {}": "dishwasher",
    "mow {}": "lawn grass",
    "water {}": "plants houseplants",
    "change {}": "sheets diapers nappies",
    "help with {}": "homework",
}
_TEMPLATE_BY_NOUN_STEM = {
    stem_word(noun): template
    for template, nouns in _NOUNS_BY_TEMPLATE.items()
    for noun in nouns.split()
}
_NOUNS_WITHOUT_ARTICLE = frozenset(
    {"breakfast", "brunch", "lunch", "dinner", "supper", "bedtime", "bathtime", "homework"}
)


def build_request_phrase(title: str) -> str:
    """Return `title` as a lower-case imperative that keeps its specifics and proper names."""
    text = " ".join(title.split()).rstrip(".!?… ")
    words = _restore_case(_TRAILING_TIME.sub("", _LEADING_FILLERS.sub("", text)).split())
    if not words:
        return "take care of this"
    verb_index = _find_verb_index(words)
    if verb_index is None:
        return _build_from_noun_phrase(words)
    return _build_from_verb_phrase(words, verb_index)


@cache
def _load_common_stems() -> frozenset[str]:
    """Return the stems of the known words that are not proper names."""
    lower_case_text = " ".join(word for word in load_known_text().split() if word.islower())
    return frozenset(map(stem_word, split_words(lower_case_text)))


def _get_first_term_classes(words: list[str]) -> set[str]:
    terms = find_terms(split_words(" ".join(words)))
    return set(terms[0].word_classes) if terms else set()


def _restore_case(words: list[str]) -> list[str]:
    """Lower the capitals that come from sentence case, title case or caps lock."""
    # Two capitalized words are more often a verb and a name, as in "Called Rose".
    is_title_case = len(words) > 2 and not any(word[0].islower() for word in words)
    is_all_capitalized = is_title_case or " ".join(words).isupper()
    return [
        word.lower() if (index == 0 or is_all_capitalized) and _is_common_word(word) else word
        for index, word in enumerate(words)
    ]


def _is_common_word(word: str) -> bool:
    stems = {stem_word(part) for part in split_words(word)}
    return stems <= _load_common_stems() and "relative" not in _get_first_term_classes([word])


def _find_verb_index(words: list[str]) -> int | None:
    """Return the index of the main verb, or None if `words` is a noun phrase."""
    first_word = words[0].lower().rstrip(",")
    second_word = words[1].lower() if len(words) > 1 else ""
    if second_word in _DETERMINERS:
        return 0
    base_form = find_base_form(first_word)
    if base_form is None:
        # A modifier can precede the verb, as in "deep cleaned the oven".
        has_object = len(words) > 2 and (is_past_form(second_word) or words[2] in _DETERMINERS)
        return 1 if has_object and find_base_form(second_word) else None
    if is_past_form(first_word):
        return 0
    is_compound = second_word in _COMPOUND_HEADS and _PREPOSITIONS.issuperset(words[2:3])
    # A gerund without an object is a noun, as in "ironing" and "washing up".
    is_bare_gerund = base_form != first_word and _PARTICLES.issuperset(words[1:])
    return None if is_compound or is_bare_gerund or words == ["rent"] else 0


def _build_from_verb_phrase(words: list[str], verb_index: int) -> str:
    is_gerund_phrase = words[verb_index].rstrip(",").endswith("ing")
    result = [word.lower() for word in words[:verb_index]]
    result.append(_convert_to_base_form(words[verb_index].lower()))
    for word in words[verb_index + 1 :]:
        starts_clause = result[-1] in {*CONJUNCTIONS, "&"} or result[-1].endswith(",")
        is_verb = starts_clause and (is_gerund_phrase or is_past_form(word.rstrip(",")))
        result.append(_convert_to_base_form(word) if is_verb and word.islower() else word)

    object_index = verb_index + 1
    if _PARTICLES.intersection(result[object_index : object_index + 1]):
        object_index += 1
    object_words = result[object_index:]
    is_definite = bool(_get_first_term_classes(object_words) & _DEFINITE_CLASSES)
    if is_definite and object_words[0].islower() and result[verb_index] not in _PURCHASE_VERBS:
        result.insert(object_index, "the")
    return " ".join(result)


def _convert_to_base_form(word: str) -> str:
    verb = word.rstrip(",")
    return (find_base_form(verb) or verb) + word[len(verb) :]


def _build_from_noun_phrase(words: list[str]) -> str:
    head_index = 0
    while head_index + 1 < len(words) and words[head_index + 1] not in _PREPOSITIONS | _PARTICLES:
        head_index += 1
    head_noun = "".join(split_words(words[head_index]))
    is_gerund = head_noun.endswith("ing") and find_base_form(head_noun) is not None
    default_template = "do {}" if is_gerund else "take care of {}"
    template = _TEMPLATE_BY_NOUN_STEM.get(stem_word(head_noun), default_template)
    article = "the " if _needs_article(words[: head_index + 1]) else ""
    return template.format(article + " ".join(words))


def _needs_article(noun_words: list[str]) -> bool:
    first_word = noun_words[0]
    if first_word in _DETERMINERS or _QUANTITY.fullmatch(first_word) or not first_word.isascii():
        return False
    if " ".join(noun_words) in _NOUNS_WITHOUT_ARTICLE or noun_words[-1] == "time":
        return False
    if _is_common_word(first_word):
        return True
    # A name takes an article only as a modifier: "the Costco run", but "Mia's lunch".
    return len(noun_words) > 1 and not _POSSESSIVE_SUFFIX.search(first_word)
