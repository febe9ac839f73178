from django.db import models


class UnreadKind(models.TextChoices):
    """In order of importance."""

    FEELING = "feeling"
    HELP_REQUEST = "help_request"
    PACT_PROPOSAL = "pact_proposal"
    FEELING_REPLY = "feeling_reply"
    THANK_YOU = "thank_you"
    SURPRISE_CARD = "surprise_card"
    HELP_REQUEST_UPDATE = "help_request_update"
    PACT_UPDATE = "pact_update"
    PACT_SKIP = "pact_skip"
    STORY = "story"
    ANSWER = "answer"
    GRATITUDE = "gratitude"
    MOMENT = "moment"


# A push's title is the sender's name. A kind that is absent here sends no push.
PUSH_BODY_BY_KIND = {
    UnreadKind.FEELING: "Shared a feeling with you.",
    UnreadKind.HELP_REQUEST: "Could use a hand with something.",
    UnreadKind.PACT_PROPOSAL: "Proposed a pact. Take a look when you’re ready.",
    UnreadKind.FEELING_REPLY: "Replied to your feeling.",
    UnreadKind.THANK_YOU: "Sent you a thank-you.",
    UnreadKind.SURPRISE_CARD: "Has a surprise card to open with you.",
    UnreadKind.HELP_REQUEST_UPDATE: "Has an update on a request.",
    UnreadKind.PACT_UPDATE: "Updated a pact.",
    UnreadKind.PACT_SKIP: "Is skipping a pact this time.",
    UnreadKind.STORY: "Your weekly story is ready.",
}
