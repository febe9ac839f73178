from datetime import date
from uuid import UUID

from django.http import HttpResponse
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.media import build_media_response
from evenkeel.core.views import ApiView
from evenkeel.questions.selectors import get_question, get_question_page, get_spoken_answer
from evenkeel.questions.serializers import (
    AnswerSaveSerializer,
    DailyQuestionSerializer,
    QuestionPageQuerySerializer,
    QuestionPageSerializer,
)
from evenkeel.questions.services import encode_answer_audio, save_answer

AUDIO_CONTENT_TYPE = "audio/mp4"
DATE_PARAMETER = OpenApiParameter("date", OpenApiTypes.DATE, OpenApiParameter.PATH)


class QuestionsView(ApiView):
    @extend_schema(
        operation_id="questions_list",
        parameters=[QuestionPageQuerySerializer],
        responses=QuestionPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """One question per day, from today back to the day of pairing."""
        page = get_question_page(viewer=self.user, **self.read_query(QuestionPageQuerySerializer))
        return Response(self.serialize(QuestionPageSerializer, page))


class QuestionView(ApiView):
    @extend_schema(parameters=[DATE_PARAMETER], responses=DailyQuestionSerializer)
    def get(self, request: Request, date: date) -> Response:
        question = get_question(viewer=self.user, local_date=date)
        return Response(self.serialize(DailyQuestionSerializer, question))


class OwnAnswerView(ApiView):
    parser_classes = (*ApiView.parser_classes, CamelCaseMultiPartParser)

    @extend_schema(
        parameters=[DATE_PARAMETER], request=AnswerSaveSerializer, responses=DailyQuestionSerializer
    )
    def put(self, request: Request, date: date) -> Response:
        """Create the caller's answer, or replace it while the partner has not answered."""
        body = self.read_body(AnswerSaveSerializer)
        audio = encode_answer_audio(upload=body.pop("audio")) if "audio" in body else None
        save_answer(user=self.user, local_date=date, audio=audio, **body)
        question = get_question(viewer=self.user, local_date=date)
        return Response(self.serialize(DailyQuestionSerializer, question))


class AnswerAudioView(ApiView):
    @extend_schema(responses={(200, AUDIO_CONTENT_TYPE): OpenApiTypes.BINARY})
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        answer = get_spoken_answer(viewer=self.user, answer_id=pk)
        return build_media_response(answer.audio, content_type=AUDIO_CONTENT_TYPE)
