from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.views import ApiView
from evenkeel.transcriptions.serializers import RecordingSerializer, TranscriptionSerializer
from evenkeel.transcriptions.services import transcribe_recording


class TranscriptionsView(ApiView):
    parser_classes = (CamelCaseMultiPartParser,)

    @extend_schema(request=RecordingSerializer, responses=TranscriptionSerializer)
    def post(self, request: Request) -> Response:
        """Transcribe a recording, which is not stored."""
        body = self.read_body(RecordingSerializer)
        audio = body["audio"].read()
        text = transcribe_recording(user=self.user, audio=audio, purpose=body["purpose"])
        return Response({"text": text})
