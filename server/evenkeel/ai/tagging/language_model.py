"""Classification with a configured language model."""

import logging
from collections.abc import Sequence

from pydantic import BaseModel, Field

from evenkeel.ai.remote import Endpoint, RemoteModelError, get_endpoint, request_structured_output
from evenkeel.ai.tagging.classification import Classification
from evenkeel.ai.tagging.local import classify_titles_locally
from evenkeel.ai.tagging.vocabulary import GENERIC_ICON_BY_AREA, Area, Tag

logger = logging.getLogger(__name__)

# The app waits 5 seconds for a suggestion, and the built-in result must still arrive in time.
MODEL_TIMEOUT_SECONDS = 3.5
INSTRUCTIONS = """\
Classify tasks that a person did for their household. Return one result per title, in order.
area:
- chores: cleaning, cooking, laundry, yard, repairs, pets
- parenting: anything for or with a child
- errands: trips out
- emotional: supporting someone or keeping in touch
- admin: planning, booking, bills, research, following up
- other: anything else, and text that names no task
tag:
- care: work for a child, pet, relative or ill person
- presence: emotional support
- rhythm: everything else
minutes: the typical hands-on time. For scale: dishwasher 10, laundry load 20, school run 25, \
cooking 30, groceries 60, lawn 60. Use 15 if unknown."""


class TitleResult(BaseModel):
    area: Area
    tag: Tag
    minutes: int = Field(ge=1, le=600)


class TaggingOutput(BaseModel):
    results: list[TitleResult]


def classify_titles(titles: Sequence[str]) -> list[Classification]:
    """Classify `titles` with the language model, or locally if it is unconfigured or fails."""
    local_results = classify_titles_locally(titles)
    endpoint = get_endpoint("tagging")
    if endpoint is None or not titles:
        return local_results
    try:
        model_results = _request_results(endpoint, titles)
    except RemoteModelError as error:
        logger.warning("Using the built-in classifier: %s", error)
        return local_results
    return list(map(_merge_results, model_results, local_results))


def _request_results(endpoint: Endpoint, titles: Sequence[str]) -> list[TitleResult]:
    results = request_structured_output(
        endpoint=endpoint,
        instructions=INSTRUCTIONS,
        data={"titles": list(titles)},
        schema=TaggingOutput,
        timeout_seconds=MODEL_TIMEOUT_SECONDS,
    ).results
    if len(results) != len(titles):
        raise RemoteModelError(f"Expected {len(titles)} results, received {len(results)}.")
    return results


def _merge_results(model_result: TitleResult, local_result: Classification) -> Classification:
    """Keep the local kind and icon only if the model agrees on the area."""
    is_same_area = model_result.area is local_result.area
    return Classification(
        kind=local_result.kind if is_same_area else None,
        area=model_result.area,
        tag=model_result.tag,
        minutes=model_result.minutes,
        icon=local_result.icon if is_same_area else GENERIC_ICON_BY_AREA[model_result.area],
    )
