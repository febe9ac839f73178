"""Resolves a partner's interest tags and matches them against ideas."""

from dataclasses import dataclass
from itertools import pairwise

from evenkeel.date_ideas.recommendation.catalog import CandidateIdea
from evenkeel.date_ideas.recommendation.ideas import Partner
from evenkeel.date_ideas.recommendation.text import split_words
from evenkeel.date_ideas.recommendation.vocabulary import load_vocabulary

NEGATION_WORDS = frozenset({"no", "not", "never", "dont", "hate", "dislike", "except", "but"})
TOPIC_STRENGTH = 1.3
INTEREST_STRENGTH = 1.0
RELATED_TOPIC_STRENGTH = 0.9
RELATED_INTEREST_STRENGTH = 0.4


@dataclass(frozen=True)
class InterestTag:
    label: str  # How a reason names the tag.
    term: str
    related_terms: frozenset[str]


@dataclass(frozen=True)
class InterestMatch:
    tag: InterestTag
    strength: float
    is_direct: bool  # False when the idea is about a related term only.


@dataclass(frozen=True)
class InterestProfile:
    name: str
    tags: tuple[InterestTag, ...]

    def find_match(self, idea: CandidateIdea) -> InterestMatch | None:
        """Return the strongest match between `idea` and one of the tags."""
        matches = [match for tag in self.tags if (match := _match_tag(tag, idea))]
        return max(matches, key=lambda match: match.strength, default=None)


def build_profile(partner: Partner) -> InterestProfile:
    tags = tuple(tag for text in partner.interests if (tag := resolve_tag(text)))
    return InterestProfile(name=partner.name, tags=tags)


def resolve_tag(text: str) -> InterestTag | None:
    """Return None when `text` is blank or states a dislike."""
    words = split_words(text)
    if not words or NEGATION_WORDS.intersection(words):
        return None
    vocabulary = load_vocabulary()
    if phrase := vocabulary.find_phrase(text):
        related_terms = frozenset(filter(None, [phrase.related_interest]))
        return InterestTag(label=phrase.text, term=phrase.term, related_terms=related_terms)

    # An unknown tag is related to the phrases that it contains: "trail running" to "running".
    contained_terms = [
        term
        for fragment in [*words, *map(" ".join, pairwise(words))]
        if (phrase := vocabulary.find_phrase(fragment))
        for term in (phrase.term, phrase.related_interest)
        if term
    ]
    term = " ".join(text.split())
    return InterestTag(label=f"“{term}”", term=term, related_terms=frozenset(contained_terms))


def _match_tag(tag: InterestTag, idea: CandidateIdea) -> InterestMatch | None:
    if tag.term in idea.topics:
        return InterestMatch(tag, TOPIC_STRENGTH, is_direct=True)
    if tag.term in idea.interests:
        return InterestMatch(tag, INTEREST_STRENGTH, is_direct=True)
    if tag.related_terms & idea.topics:
        return InterestMatch(tag, RELATED_TOPIC_STRENGTH, is_direct=False)
    if tag.related_terms & idea.interests:
        return InterestMatch(tag, RELATED_INTEREST_STRENGTH, is_direct=False)
    return None
