"""Who may call each route. Braces in a path or body name a value of the scenario."""

from dataclasses import dataclass, replace
from typing import Any

from evenkeel.accounts.tests.identities import build_provider_proof
from evenkeel.privacy.tests.helpers import PASSWORD_PROOF
from evenkeel.questions.tests.helpers import build_upload

OK = "2xx"


@dataclass(frozen=True)
class Access:
    """The expected status for the author of the record in the request, and for everyone else."""

    author: Any
    partner: Any
    outsider: Any
    # For the author and the partner after their couple has ended. None if no couple is named.
    ended: tuple | None = None
    # For an outsider without a partner, where it differs from `outsider`.
    solo: Any = None
    anonymous: Any = 401


PUBLIC = Access(OK, OK, OK, anonymous=OK)
SIGNED_IN = Access(OK, OK, OK)
PAIRED = replace(SIGNED_IN, solo=409)
SOLO = Access(409, 409, 409, solo=OK)
ARCHIVE_OWNER = Access(OK, 404, 404)
AUTHOR = Access(OK, 404, 404, ended=(OK, 404))
PAIRED_AUTHOR = Access(OK, 404, 404, ended=(404, 404))
RECIPIENT = Access(404, OK, 404, ended=(404, 404))
COUPLE = Access(OK, OK, 404, ended=(404, 404))
COUPLE_WRITE = Access(OK, OK, 409, ended=(409, 409))
# A create that reuses the id of the author's record.
REPEAT = Access(OK, 409, 409, ended=(OK, 409))
PAIRED_REPEAT = Access(OK, 409, 409, ended=(409, 409))

NEW = {"id": "{new_id}", "coupleId": "{couple}"}
ENTRY = {**NEW, "title": "Dishes", "source": "text", "doneAt": "{now}"}
FEELING = {**NEW, "emotion": "calm", "intensity": 1}
NOTE = {**NEW, "text": "Tea"}
REQUEST = {**NEW, "task": "Dishes", "minutes": 5}
CARD = {**NEW, "content": "Tea"}
PACT = {
    **NEW,
    "title": "Bins",
    "ownerUserId": "{author}",
    "weekdays": [1],
    "time": "08:00",
    "alertLeadMin": 15,
}
NEW_PASSWORD = {"newPassword": "another horse battery"}

ACCESS_TABLE = [
    ("GET /health", PUBLIC),
    ("GET /join/{invite_code}", PUBLIC),
    ("POST /auth/signup", PUBLIC, {"email": "new@example.com", **PASSWORD_PROOF}),
    ("POST /auth/login", PUBLIC, {"email": "{other_email}", **PASSWORD_PROOF}),
    ("GET /auth/providers", PUBLIC),
    ("POST /auth/nonce", PUBLIC),
    ("POST /auth/platform", PUBLIC, build_provider_proof),
    ("POST /auth/reset-code", PUBLIC, {"email": "{new_id}@example.com"}),
    (
        "POST /auth/reset-password",
        Access(400, 400, 400, anonymous=400),
        {"email": "{other_email}", "code": "000000", **NEW_PASSWORD},
    ),
    ("POST /auth/logout", SIGNED_IN),
    ("POST /auth/logout-others", SIGNED_IN),
    ("GET /me", SIGNED_IN),
    ("PATCH /me", SIGNED_IN, {"city": "Oslo"}),
    ("POST /me/password", SIGNED_IN, PASSWORD_PROOF | NEW_PASSWORD),
    ("GET /me/providers", SIGNED_IN),
    ("PUT /me/push-token", SIGNED_IN, {"token": "token", "platform": "ios"}),
    ("POST /me/export", SIGNED_IN, PASSWORD_PROOF),
    ("POST /me/delete", SIGNED_IN, PASSWORD_PROOF),
    ("POST /couples", SOLO),
    ("GET /couples/invites/{invite_code}", SOLO),
    ("POST /couples/join", SOLO, {"code": "{invite_code}"}),
    ("PATCH /couples/current", PAIRED, {"timezone": "Europe/Oslo"}),
    ("POST /couples/leave", COUPLE_WRITE, {"coupleId": "{couple}"}),
    ("GET /timezones?search=oslo", SIGNED_IN),
    ("GET /calendar", SIGNED_IN),
    ("GET /unread-items", SIGNED_IN),
    ("POST /unread-items/mark-seen", SIGNED_IN, {"itemIds": ["{feeling}"]}),
    ("GET /archives", SIGNED_IN),
    ("DELETE /archives/{archive}", ARCHIVE_OWNER),
    ("GET /archives/{archive}/moments", ARCHIVE_OWNER),
    ("GET /archives/{archive}/gratitude", ARCHIVE_OWNER),
    ("GET /archives/{archive}/thank-yous", ARCHIVE_OWNER),
    ("GET /archives/{archive}/stories", ARCHIVE_OWNER),
    ("GET /archives/{archive}/moments/{archived_moment}/photo", ARCHIVE_OWNER),
    ("GET /archives/{archive}/stories/{archived_story}/image", ARCHIVE_OWNER),
    ("GET /archives/{archive}/moments/{moment}/photo", Access(404, 404, 404)),
    ("GET /entries", SIGNED_IN),
    ("POST /entries", replace(COUPLE_WRITE, ended=(OK, OK)), ENTRY),
    ("POST /entries", REPEAT, ENTRY | {"id": "{hidden_entry}"}),
    ("GET /entries/{entry}", replace(COUPLE, ended=(OK, 404))),
    ("GET /entries/{hidden_entry}", replace(COUPLE, ended=(OK, 404))),
    ("PATCH /entries/{entry}", AUTHOR, {"minutes": 5}),
    ("DELETE /entries/{entry}", AUTHOR),
    ("POST /entry-suggestions", SIGNED_IN, {"titles": ["Dishes"]}),
    ("GET /entry-repeats", SIGNED_IN),
    ("POST /transcriptions", SIGNED_IN, lambda: {"audio": build_upload()}),
    ("GET /balance", SIGNED_IN),
    ("GET /todos", SIGNED_IN),
    ("POST /todos", SIGNED_IN, {"id": "{new_id}", "title": "Call"}),
    ("POST /todos", REPEAT, {"id": "{todo}", "title": "Call"}),
    ("PATCH /todos/{todo}", AUTHOR, {"done": True}),
    ("DELETE /todos/{todo}", AUTHOR),
    ("GET /help-requests", SIGNED_IN),
    ("POST /help-requests", COUPLE_WRITE, REQUEST),
    ("POST /help-requests", REPEAT, REQUEST | {"id": "{open_request}"}),
    ("POST /help-requests/{open_request}/accept", RECIPIENT),
    ("POST /help-requests/{open_request}/postpone", RECIPIENT),
    ("POST /help-requests/{open_request}/decline", RECIPIENT),
    ("POST /help-requests/{open_request}/complete", RECIPIENT),
    ("POST /help-requests/{open_request}/cancel", PAIRED_AUTHOR),
    ("POST /help-requests/{done_request}/reopen", replace(RECIPIENT, author=409)),
    ("GET /help-request-suggestions", SIGNED_IN),
    ("GET /help-request-suggestions?isOffer=true", SIGNED_IN),
    ("POST /help-request-previews", SIGNED_IN, {"task": "Dishes"}),
    ("GET /pacts", SIGNED_IN),
    ("POST /pacts", COUPLE_WRITE, PACT),
    ("POST /pacts", PAIRED_REPEAT, PACT | {"id": "{pact}"}),
    ("GET /pacts/{pact}", COUPLE),
    ("PATCH /pacts/{pact}", COUPLE, {"time": "09:00"}),
    ("DELETE /pacts/{pact}", COUPLE),
    ("POST /pacts/{proposal}/agree", COUPLE, {"revision": 1}),
    ("POST /pacts/{proposal}/decline", COUPLE, {"revision": 1}),
    ("POST /pacts/{pact}/pause", COUPLE),
    ("POST /pacts/{paused_pact}/resume", COUPLE),
    ("POST /pacts/{pact}/skip", replace(COUPLE, partner=409), {"date": "{open_date}"}),
    ("POST /pacts/{pact}/take", COUPLE, {"date": "{skipped_date}"}),
    ("GET /pact-occurrences", SIGNED_IN),
    (
        "POST /pact-completions",
        replace(COUPLE_WRITE, ended=(OK, OK)),
        ENTRY | {"pactId": "{pact}", "date": "{open_date}"},
    ),
    ("GET /feelings", SIGNED_IN),
    ("POST /feelings", COUPLE_WRITE, FEELING),
    ("POST /feelings", PAIRED_REPEAT, FEELING | {"id": "{feeling}", "coupleId": "{latest_couple}"}),
    ("GET /feelings/{feeling}", COUPLE),
    ("GET /feelings/{private_feeling}", PAIRED_AUTHOR),
    ("PATCH /feelings/{feeling}", PAIRED_AUTHOR, {"isPrivate": True}),
    ("DELETE /feelings/{feeling}", AUTHOR),
    ("PUT /feelings/{feeling}/reply", RECIPIENT, {"text": "Here"}),
    ("PUT /feelings/{private_feeling}/reply", replace(RECIPIENT, partner=404), {"text": "Here"}),
    ("GET /thank-yous", SIGNED_IN),
    ("POST /thank-yous", COUPLE_WRITE, NOTE),
    ("POST /thank-yous", replace(COUPLE_WRITE, author=404), NOTE | {"entryId": "{hidden_entry}"}),
    (
        "POST /thank-yous",
        PAIRED_REPEAT,
        NOTE | {"id": "{thank_you}", "coupleId": "{latest_couple}"},
    ),
    ("GET /thank-yous/{thank_you}", COUPLE),
    ("DELETE /thank-yous/{thank_you}", AUTHOR),
    ("GET /thanked-entries", SIGNED_IN),
    ("GET /gratitude", SIGNED_IN),
    ("POST /gratitude", COUPLE_WRITE, NOTE | {"createdAt": "{unanswered_date}T16:00:00Z"}),
    ("POST /gratitude", REPEAT, NOTE | {"id": "{gratitude}"}),
    ("PATCH /gratitude/{gratitude}", PAIRED_AUTHOR, {"text": "Tea"}),
    ("DELETE /gratitude/{gratitude}", AUTHOR),
    ("GET /moments", SIGNED_IN),
    ("GET /moments/draw", SIGNED_IN),
    ("POST /moments", COUPLE_WRITE, NOTE),
    ("POST /moments", REPEAT, NOTE | {"id": "{moment}"}),
    ("PATCH /moments/{moment}", PAIRED_AUTHOR, {"text": "Tea"}),
    ("DELETE /moments/{moment}", AUTHOR),
    ("GET /moments/{moment}/photo", COUPLE),
    ("GET /moments/{moment}/thumbnail", COUPLE),
    ("GET /questions", SIGNED_IN),
    ("GET /questions/{today}", replace(SIGNED_IN, solo=404)),
    ("PUT /questions/{unanswered_date}/answer", COUPLE_WRITE, NOTE),
    ("GET /answers/{answer}/audio", COUPLE),
    ("GET /answers/{unmatched_answer}/audio", PAIRED_AUTHOR),
    ("GET /surprise-cards", SIGNED_IN),
    ("POST /surprise-cards", COUPLE_WRITE, CARD),
    ("POST /surprise-cards", REPEAT, CARD | {"id": "{sealed_card}"}),
    ("GET /surprise-cards/{sealed_card}", COUPLE),
    ("DELETE /surprise-cards/{sealed_card}", AUTHOR),
    ("POST /surprise-cards/{sealed_card}/reveal", COUPLE),
    ("GET /stories", SIGNED_IN),
    ("GET /stories/{story}", COUPLE),
    ("DELETE /stories/{story}", COUPLE),
    ("PUT /stories/{story}/visibility", COUPLE, {"visibility": "shared"}),
    ("POST /stories/{story}/retry", COUPLE),
    ("GET /stories/{story}/image", COUPLE),
    ("GET /stories/{story}/thumbnail", COUPLE),
    ("GET /stories/{story}/share-image", COUPLE),
    ("GET /date-ideas", SIGNED_IN),
    ("GET /date-ideas/saved", SIGNED_IN),
    ("POST /date-ideas/generate", COUPLE_WRITE, {**NEW, "budget": "low", "city": "Oslo"}),
    ("PATCH /date-ideas/{date_idea}", COUPLE, {"saved": False}),
]
