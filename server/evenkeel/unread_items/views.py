from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.views import ApiView
from evenkeel.unread_items.selectors import list_unread_items
from evenkeel.unread_items.serializers import MarkSeenSerializer, UnreadItemListSerializer
from evenkeel.unread_items.services import mark_items_seen


class UnreadItemsView(ApiView):
    @extend_schema(operation_id="unread_items_list", responses=UnreadItemListSerializer)
    def get(self, request: Request) -> Response:
        """What awaits the caller, most important first."""
        items = list_unread_items(viewer=self.user)
        return Response(self.serialize(UnreadItemListSerializer, {"results": items}))


class MarkSeenView(ApiView):
    @extend_schema(request=MarkSeenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        mark_items_seen(user=self.user, **self.read_body(MarkSeenSerializer))
        return Response(status=204)
