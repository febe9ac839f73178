"""Explains why an idea suits a couple. Both partners read the same text, so it uses names."""

from collections.abc import Sequence

from evenkeel.date_ideas.recommendation.catalog import CandidateIdea
from evenkeel.date_ideas.recommendation.ideas import Category
from evenkeel.date_ideas.recommendation.interests import InterestProfile, InterestTag

# For an idea that matches neither partner's interests.
REASONS_BY_CATEGORY = {
    Category.FOOD: "Something tasty for {names} to share.",
    Category.DRINKS: "Time for {names} to sip and talk.",
    Category.OUTDOORS: "A little fresh air for {names}.",
    Category.ACTIVE: "A playful change of pace for {names}.",
    Category.CULTURE: "Something for {names} to talk about afterward.",
    Category.MUSIC: "A soundtrack for {names} to share.",
    Category.FILM: "Screen time that {names} spend together.",
    Category.GAMES: "A chance for {names} to just play.",
    Category.MAKING: "A hands-on break for {names}.",
    Category.COZY: "A way for {names} to slow down.",
    Category.LEARNING: "Something for {names} to discover together.",
    Category.TRIP: "A small escape for {names}.",
}


def write_reason(*, idea: CandidateIdea, profiles: Sequence[InterestProfile]) -> str:
    matches = [(profile.name, match) for profile in profiles if (match := profile.find_match(idea))]
    if not matches:
        names = " and ".join(profile.name for profile in profiles)
        return REASONS_BY_CATEGORY[idea.category].format(names=names)

    sentences = []
    if direct_tags := [(name, match.tag) for name, match in matches if match.is_direct]:
        sentences.append(_describe_direct_tags(direct_tags))
    if related_tags := [(name, match.tag) for name, match in matches if not match.is_direct]:
        clauses = [f"{name}’s interest in {tag.label}" for name, tag in related_tags]
        sentences.append(f"Inspired by {' and '.join(clauses)}.")
    return " ".join(sentences)


def _describe_direct_tags(named_tags: Sequence[tuple[str, InterestTag]]) -> str:
    match named_tags:
        case [(name, tag), (other_name, other_tag)] if tag.label == other_tag.label:
            return f"{name} and {other_name} both like {tag.label}."
        case [(name, tag), (other_name, other_tag)]:
            return f"{name} likes {tag.label}, and {other_name} is into {other_tag.label}."
        case _:
            name, tag = named_tags[0]
            return f"One for {name}, who likes {tag.label}."
