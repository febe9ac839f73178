from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.identity_issuer import LOCAL_PROVIDERS, issue_id_token
from dev.mailbox import sent_messages
from evenkeel.accounts.serializers import AccountEmailField, NonceSerializer
from evenkeel.core.views import PublicView


class IdTokenCreateSerializer(NonceSerializer):
    provider = serializers.ChoiceField(list(LOCAL_PROVIDERS))
    email = AccountEmailField()


class IdTokensView(PublicView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        """Sign an ID token for any email address, as the provider would after its own sign-in."""
        return Response({"id_token": issue_id_token(**self.read_body(IdTokenCreateSerializer))})


class MailboxView(PublicView):
    @extend_schema(exclude=True)
    def get(self, request: Request, email: str) -> Response:
        """The bodies of the messages that were sent to `email`, oldest first."""
        bodies = [message.body for message in list(sent_messages) if email in message.to]
        return Response({"results": bodies})
