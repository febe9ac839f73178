from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.accounts.reauthentication import reauthenticate_user
from evenkeel.accounts.serializers import ReauthenticationSerializer, UserSerializer
from evenkeel.core.jobs import enqueue_task
from evenkeel.core.views import ApiView
from evenkeel.privacy.export.files import list_export_files
from evenkeel.privacy.export.streaming import iterate_in_thread, stream_zip
from evenkeel.privacy.serializers import LeaveSerializer
from evenkeel.privacy.services import close_account, leave_couple
from evenkeel.privacy.tasks import purge_deleted_account

ZIP_TYPE = "application/zip"
EXPORT_HEADERS = {
    "Content-Disposition": 'attachment; filename="evenkeel-export.zip"',
    "Cache-Control": "private, no-store",
}


class LeaveView(ApiView):
    @extend_schema(request=LeaveSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        """End the couple for both partners, at once and for good."""
        leave_couple(user=self.user, **self.read_body(LeaveSerializer))
        return Response(self.serialize(UserSerializer, self.user))


class ExportView(ApiView):
    @extend_schema(
        request=ReauthenticationSerializer, responses={(200, ZIP_TYPE): OpenApiTypes.BINARY}
    )
    def post(self, request: Request) -> StreamingHttpResponse:
        """A ZIP of everything that the caller authored."""
        proof = self.read_body(ReauthenticationSerializer)
        reauthenticate_user(user=self.user, request=request, **proof)
        chunks = iterate_in_thread(stream_zip(list_export_files(user=self.user)))
        return StreamingHttpResponse(chunks, content_type=ZIP_TYPE, headers=EXPORT_HEADERS)


class DeleteAccountView(ApiView):
    @extend_schema(request=ReauthenticationSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Close the account at once, and start the job that purges its records and files."""
        proof = self.read_body(ReauthenticationSerializer)
        reauthenticate_user(user=self.user, request=request, **proof)
        close_account(user=self.user)
        enqueue_task(purge_deleted_account, user_id=self.user.id)
        return Response(status=204)
