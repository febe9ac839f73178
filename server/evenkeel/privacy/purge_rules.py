"""What a purge does with each reference to a user. A test fails for a reference that is absent."""

from django.db.models import Model

from evenkeel.accounts.models import PasswordResetCode, PlatformIdentity, Session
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

Reference = tuple[type[Model], str]

# A row whose `user` is the purged user is deleted with its files.
USER_OWNED_MODELS: list[type[Model]] = [
    Moment,
    Gratitude,
    ThankYou,
    Answer,
    SurpriseCard,
    FeelingReply,
    Feeling,
    HelpRequest,
    PactCompletion,
    PactSkip,
    Pact,
    Entry,
    Todo,
    Archive,
    Tombstone,
    PasswordResetCode,
    PlatformIdentity,
    Session,
]

# These derive from both partners' data, so every row of the user's couples is deleted.
COUPLE_OWNED_MODELS: list[type[Model]] = [WeeklyStory, DateIdea, AiUsage, UnreadItem, PendingPush]

# In the partner's records, these would cascade. They are moved to the placeholder user first.
REASSIGNED_REFERENCES: list[Reference] = [
    (HelpRequest, "from_user"),
    (HelpRequest, "to_user"),
    (Pact, "owner_user"),
    (Pact, "changed_by"),
    (Pact, "proposed_by"),
    (PactSkip, "taken_by"),
]

# The field's own `on_delete` is the rule: the rows hold no file and nothing that a partner wrote.
ON_DELETE_REFERENCES: list[Reference] = [
    (Couple, "inviter"),
    (Couple, "invitee"),
    (Couple, "left_by"),
    (UnreadItem, "recipient"),
    (PendingPush, "recipient"),
    (PendingPush, "sender"),
    (WeeklyStory.deleted_by.through, "user"),
    (AccountDeletion, "user"),
]
