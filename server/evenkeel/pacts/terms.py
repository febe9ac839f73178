"""A pact's terms: the fields that need both partners' agreement."""

from collections.abc import Mapping
from datetime import time
from typing import Any
from uuid import UUID

from rest_framework.exceptions import ValidationError

from evenkeel.accounts.models import User
from evenkeel.entries.suggestions import suggest_locally
from evenkeel.pacts.models import Pact


def dump_terms(pact: Pact) -> dict[str, Any]:
    """Return the pact's current terms as JSON values."""
    return {
        "title": pact.title,
        "owner_user_id": str(pact.owner_user_id),
        "weekdays": pact.weekdays,
        "time": pact.time.isoformat("minutes"),
        "alert_lead_min": pact.alert_lead_min,
        "minutes": pact.minutes,
    }


def load_terms(dumped_terms: Mapping[str, Any]) -> dict[str, Any]:
    return {
        **dumped_terms,
        "owner_user_id": UUID(dumped_terms["owner_user_id"]),
        "time": time.fromisoformat(dumped_terms["time"]),
    }


def apply_terms(pact: Pact, *, user: User, terms: Mapping[str, Any]) -> None:
    """Set some or all terms, and classify a changed title. The caller saves the pact."""
    previous_title = pact.title
    for name, value in terms.items():
        setattr(pact, name, value)
    if pact.owner_user_id not in (user.id, user.partner_id):
        raise ValidationError({"owner_user_id": "Must be a member of the couple."})
    if pact.title != previous_title:
        suggestion = suggest_locally(user=user, title=pact.title)
        pact.area, pact.tag, pact.icon = suggestion.area, suggestion.tag, suggestion.icon
        pact.minutes = pact.minutes or suggestion.minutes
