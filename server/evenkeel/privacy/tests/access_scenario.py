"""The six callers of the access table, and which text each of them may read."""

from dataclasses import dataclass
from uuid import uuid4

from django.utils import timezone
from rest_framework.test import APIClient

from evenkeel.couples.services import create_invite
from evenkeel.privacy.tests.helpers import list_archives, post_leave, read_zip, roll_back_changes
from testing.api import API_PREFIX
from testing.factories import make_user
from testing.scenario import build_full_couple, make_marked_client

ROLES = ["owner", "partner", "former_partner", "new_partner", "stranger", "anonymous"]

PRIVATE_KINDS = {"hidden_entry", "todo", "private_feeling", "sealed_card", "unmatched_answer"}
PERSONAL_KINDS = {"entry", "hidden_entry", "story_entry", "todo"}
ARCHIVED_KINDS = {"moment", "gratitude", "thank_you", "story_entry"}


@dataclass(frozen=True)
class Authorship:
    """The records that the role `author` wrote while paired with the role `partner`."""

    author: str
    partner: str

    @property
    def has_ended(self):
        return {self.author, self.partner} == {"owner", "former_partner"}

    def can_read_text(self, *, role, kind, request_line):
        is_archived = request_line.startswith("GET /archives/") and kind in ARCHIVED_KINDS
        if role == self.author:
            is_withdrawn = self.has_ended and request_line.startswith("GET")
            return not is_withdrawn or is_archived or kind in PERSONAL_KINDS
        if role != self.partner:
            return False
        if self.has_ended or request_line == "POST /me/export":
            # Completing a request copies its task into an entry of the doer's own.
            return is_archived or kind == "done_request"
        return kind not in PRIVATE_KINDS


CURRENT = Authorship("owner", "partner")
ENDED = [Authorship("owner", "former_partner"), Authorship("former_partner", "owner")]


class AccessScenario:
    """`former_partner` left `owner`, and both have paired again. `stranger` is solo."""

    def __init__(self):
        self.clients = {role: make_marked_client(role) for role in ROLES if role != "anonymous"}
        self.members = {}
        self.leaver = self._add_couple("former_partner", "owner")
        post_leave(self.leaver.client, self.leaver.couple)
        self._add_couple("owner", "partner")
        self._add_couple("former_partner", "new_partner")
        [self.archive] = list_archives(self.clients["owner"])
        self.invite = create_invite(user=make_user())

    def build_values(self, authorship):
        member = self.members[authorship]
        return member.record_ids | {
            "new_id": uuid4(),
            "author": member.user.id,
            "couple": member.couple.id,
            "latest_couple": member.user.current_couple_id,
            "now": timezone.now().isoformat(),
            "today": member.get_date(),
            "skipped_date": member.get_date(1),
            "open_date": member.get_date(3),
            "unanswered_date": member.get_date(-3),
            "archive": self.archive["id"],
            "archived_moment": self.leaver.record_ids["moment"],
            "archived_story": self.leaver.record_ids["story"],
            "invite_code": self.invite.invite_code,
            "other_email": self.invite.inviter.email,
        }

    def build_request(self, request_line, authorship):
        """Return the method and the full path."""
        method, path = request_line.format(**self.build_values(authorship)).split()
        return method.lower(), path if path.startswith("/join/") else API_PREFIX + path

    def send_request(self, *, role, request_line, body, authorship):
        """Return the status and the response's text, and undo the request's changes."""
        method, path = self.build_request(request_line, authorship)
        data = body() if callable(body) else _fill_template(body, self.build_values(authorship))
        options = {} if data is None else {"format": "multipart" if "audio" in data else "json"}
        client = APIClient()
        if role != "anonymous":
            client.credentials(HTTP_AUTHORIZATION=f"Bearer {self.clients[role].token}")
        with roll_back_changes():
            response = getattr(client, method)(path, data, **options)
            parts = read_zip(response).values() if response.streaming else [response.content]
        return response.status_code, b"".join(parts).decode(errors="replace").lower()

    def list_forbidden_texts(self, *, role, request_line):
        """Return the markers and ids that the response to `role` must not contain."""
        texts = []
        for authorship, member in self.members.items():
            texts += [
                member.build_marker(kind)
                for kind in [*member.record_ids, "reply"]
                if not authorship.can_read_text(role=role, kind=kind, request_line=request_line)
            ]
            if role not in (authorship.author, authorship.partner):
                texts += [str(member.couple.id), *member.record_ids.values()]
        return texts

    def _add_couple(self, inviter_role, invitee_role):
        inviter, invitee = build_full_couple(self.clients[inviter_role], self.clients[invitee_role])
        self.members[Authorship(inviter_role, invitee_role)] = inviter
        self.members[Authorship(invitee_role, inviter_role)] = invitee
        return inviter


def _fill_template(template, values):
    if isinstance(template, dict):
        return {name: _fill_template(item, values) for name, item in template.items()}
    if isinstance(template, list):
        return [_fill_template(item, values) for item in template]
    return template.format(**values) if isinstance(template, str) else template
