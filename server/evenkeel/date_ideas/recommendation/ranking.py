"""Selects a varied set of ideas that serves both partners equally."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from random import Random

from evenkeel.date_ideas.recommendation.catalog import CandidateIdea
from evenkeel.date_ideas.recommendation.ideas import Cost
from evenkeel.date_ideas.recommendation.interests import InterestMatch, InterestProfile

IDEA_COUNT = 5
MIN_IDEAS_PER_SETTING = 2
# These share a scale with `InterestMatch.strength`.
MAX_RANDOM_BONUS = 0.8
BUDGET_BONUS = 0.5
SEASONAL_BONUS = 0.1
REPEATED_CATEGORY_PENALTY = 0.4
REPEATED_TAG_FACTOR = 0.6


@dataclass(frozen=True)
class _ScoredIdea:
    idea: CandidateIdea
    matches: Sequence[InterestMatch | None]  # One per partner.
    is_preferred: bool
    base_score: float


def select_ideas(
    *,
    ideas: Sequence[CandidateIdea],
    preferred_keys: Collection[str],
    profiles: Sequence[InterestProfile],
    budget: Cost,
    seed: int | str,
) -> list[CandidateIdea]:
    """Return up to `IDEA_COUNT` ideas, each the best addition to those selected before it."""
    random = Random(seed)
    remaining = [
        _ScoredIdea(
            idea=idea,
            matches=[profile.find_match(idea) for profile in profiles],
            is_preferred=idea.key in preferred_keys,
            base_score=random.uniform(0, MAX_RANDOM_BONUS)
            + (BUDGET_BONUS if idea.cost == budget else 0)
            + (SEASONAL_BONUS if idea.climate != "any" else 0),
        )
        for idea in ideas
    ]
    selected: list[_ScoredIdea] = []
    while remaining and len(selected) < IDEA_COUNT:
        remaining.sort(key=lambda candidate: _compute_priority(candidate, selected))
        selected.append(remaining.pop())
    return [candidate.idea for candidate in selected]


def _compute_priority(
    candidate: _ScoredIdea, selected: Sequence[_ScoredIdea]
) -> tuple[bool, bool, int, float]:
    """In order of precedence: the mix of settings, `preferred_keys`, fairness and the score."""
    setting_count = sum(other.idea.setting == candidate.idea.setting for other in selected)
    return (
        setting_count < MIN_IDEAS_PER_SETTING,
        candidate.is_preferred,
        _compute_fairness(candidate, selected),
        _compute_score(candidate, selected),
    )


def _compute_fairness(candidate: _ScoredIdea, selected: Sequence[_ScoredIdea]) -> int:
    """Highest when `candidate` matches the partner with the fewest ideas; 0 without a match."""
    return max(
        (
            IDEA_COUNT - len(_list_matches(selected, partner_index))
            for partner_index, match in enumerate(candidate.matches)
            if match
        ),
        default=0,
    )


def _compute_score(candidate: _ScoredIdea, selected: Sequence[_ScoredIdea]) -> float:
    category_count = sum(other.idea.category == candidate.idea.category for other in selected)
    score = candidate.base_score - REPEATED_CATEGORY_PENALTY * category_count
    for partner_index, match in enumerate(candidate.matches):
        if match:
            previous_tags = [other.tag for other in _list_matches(selected, partner_index)]
            score += match.strength * REPEATED_TAG_FACTOR ** previous_tags.count(match.tag)
    return score


def _list_matches(selected: Sequence[_ScoredIdea], partner_index: int) -> list[InterestMatch]:
    return [match for other in selected if (match := other.matches[partner_index])]
