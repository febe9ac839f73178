"""Requests ideas from a self-hosted language model."""

from collections.abc import Collection, Sequence
from itertools import islice

from django.utils.text import slugify
from pydantic import BaseModel, Field

from evenkeel.ai.remote import Endpoint, request_structured_output
from evenkeel.date_ideas.recommendation.catalog import CandidateIdea
from evenkeel.date_ideas.recommendation.ideas import MAX_KEY_LENGTH, Cost, IdeaContent
from evenkeel.date_ideas.recommendation.interests import InterestProfile, resolve_tag
from evenkeel.date_ideas.recommendation.location import Location

TIMEOUT_SECONDS = 20
MAX_EXCLUDED_KEYS_IN_PROMPT = 100
# The model writes more ideas than are shown, because some may be over budget or excluded.
INSTRUCTIONS = (
    "Suggest seven specific, charming date ideas for a couple, in warm and plain US English. "
    "Give each a short title and a two-sentence description. Serve both partners' interests "
    "equally, and copy into `interests` only those of their interests that the idea is about. "
    "Cost must not exceed the budget. Suit the city, season and town size, and mix ideas at home "
    "with going out. Name no venue, business or event. Do not assume children, gender, a car or "
    "alcohol. Suggest nothing that resembles an entry of `excluded_ideas`."
)


class GeneratedIdea(IdeaContent):
    interests: list[str] = Field(max_length=20)


class GeneratedIdeas(BaseModel):
    ideas: list[GeneratedIdea] = Field(min_length=1, max_length=10)


def request_ideas(
    *,
    endpoint: Endpoint,
    profiles: Sequence[InterestProfile],
    budget: Cost,
    city: str,
    location: Location,
    excluded_keys: Collection[str],
) -> list[CandidateIdea]:
    """Return the model's distinct ideas, or raise RemoteModelError. The prompt holds no names.

    A key is the slug of the title, as in the catalog, so an exclusion applies to both sources.
    """
    output = request_structured_output(
        endpoint=endpoint,
        instructions=INSTRUCTIONS,
        data={
            "interests_by_partner": [[tag.term for tag in profile.tags] for profile in profiles],
            "budget": budget,
            "city": city,
            "season": location.season,
            "town_size": location.town_size,
            "excluded_ideas": list(islice(excluded_keys, MAX_EXCLUDED_KEYS_IN_PROMPT)),
        },
        schema=GeneratedIdeas,
        timeout_seconds=TIMEOUT_SECONDS,
    )
    ideas_by_key = {idea.key: idea for idea in map(_build_candidate, output.ideas) if idea.key}
    return list(ideas_by_key.values())


def _build_candidate(idea: GeneratedIdea) -> CandidateIdea:
    return CandidateIdea(
        key=slugify(idea.title)[:MAX_KEY_LENGTH],
        interests=frozenset(tag.term for text in idea.interests if (tag := resolve_tag(text))),
        **idea.model_dump(exclude={"interests"}),
    )
