from uuid import uuid4

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from dev.demo.build import DEMO_TIMEZONE, build_demo_couple
from evenkeel.accounts.views import build_sign_in_body
from evenkeel.core.serializers import Serializer, TimezoneField
from evenkeel.core.views import PublicView
from evenkeel.stories.tasks import dispatch_due_stories


class DemoCoupleCreateSerializer(Serializer):
    timezone = TimezoneField(default=DEMO_TIMEZONE)


class DemoCouplesView(PublicView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        """Build a demo couple that no other test uses, and sign both partners in."""
        body = self.read_body(DemoCoupleCreateSerializer)
        demo = build_demo_couple(email_suffix=f"+{uuid4().hex[:8]}", timezone=body["timezone"])
        sign_ins = {
            "alex": build_sign_in_body(request, demo.alex),
            "sam": build_sign_in_body(request, demo.sam),
        }
        return Response(sign_ins, status=201)


class StoryRunsView(PublicView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        """Start the story job now, as beat does every minute."""
        dispatch_due_stories.delay()
        return Response(status=204)
