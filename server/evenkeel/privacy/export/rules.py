"""What an export holds. A test fails for a model of user data that neither table names."""

from dataclasses import dataclass

from django.db.models import Model

from evenkeel.accounts.models import PasswordResetCode, PlatformIdentity, Session, User
from evenkeel.core.models import Tombstone
from evenkeel.couples.models import Couple
from evenkeel.date_ideas.models import AiUsage, DateIdea
from evenkeel.entries.models import Entry
from evenkeel.feelings.models import Feeling, FeelingReply
from evenkeel.gratitude.models import Gratitude
from evenkeel.help_requests.models import HelpRequest
from evenkeel.moments.models import Moment
from evenkeel.pacts.models import Pact, PactCompletion, PactSkip
from evenkeel.privacy.models import AccountDeletion, Archive
from evenkeel.push.models import PendingPush
from evenkeel.questions.models import Answer
from evenkeel.stories.models import WeeklyStory
from evenkeel.surprise_cards.models import SurpriseCard
from evenkeel.thank_yous.models import ThankYou
from evenkeel.todos.models import Todo
from evenkeel.unread_items.models import UnreadItem


@dataclass(frozen=True)
class ExportRule:
    """`<name>.json` lists the rows of `model` in which one of `user_fields` is the user."""

    name: str
    model: type[Model]
    omitted_fields: tuple[str, ...] = ()
    user_fields: tuple[str, ...] = ("user",)
    ordering: tuple[str, ...] = ("created_at", "id")

    def list_columns(self) -> list[str]:
        omitted_fields = {"field_edit_times", *self.omitted_fields}
        return [
            field.attname for field in self.model._meta.fields if field.name not in omitted_fields
        ]


# This ordering follows an index, so that each batch costs the same however long the history is.
ENTRY_RULE = ExportRule("entries", Entry, ("title_digest",), ordering=("week_key", "done_at", "id"))

EXPORT_RULES = [
    ExportRule("profile", User, ("password", "last_login"), user_fields=("id",)),
    ExportRule("sign-in-providers", PlatformIdentity, ordering=("id",)),
    ExportRule("devices", Session, ("token_digest", "push_token")),
    ExportRule("couples", Couple, ("invite_code",), user_fields=("inviter", "invitee")),
    ENTRY_RULE,
    ExportRule("todos", Todo),
    ExportRule("help-requests", HelpRequest),
    ExportRule("pacts", Pact, user_fields=("user", "proposed_by")),
    ExportRule("pact-skips", PactSkip),
    ExportRule("pact-completions", PactCompletion),
    ExportRule("feelings", Feeling),
    ExportRule("feeling-replies", FeelingReply),
    ExportRule("thank-yous", ThankYou),
    ExportRule("gratitude", Gratitude),
    ExportRule("moments", Moment, ("thumbnail", "draw_index")),
    ExportRule("answers", Answer),
    ExportRule("surprise-cards", SurpriseCard),
]

# The path in the ZIP of each exported file field's content.
MEDIA_PATH_BY_FIELD = {"photo": "photos/{date}-{id}.jpg", "audio": "recordings/{date}-{id}.m4a"}

OMISSION_REASON_BY_MODEL: dict[type[Model], str] = {
    WeeklyStory: "Generated from both partners' entries.",
    WeeklyStory.deleted_by.through: "Holds only ids.",
    DateIdea: "Generated from both partners' profiles.",
    AiUsage: "A counter.",
    Archive: "Holds only the partner's name.",
    UnreadItem: "Points at the partner's records.",
    PendingPush: "Points at the partner's records.",
    Tombstone: "Holds only the ids of deleted records.",
    PasswordResetCode: "A credential.",
    AccountDeletion: "Exists only after the account is closed.",
}
