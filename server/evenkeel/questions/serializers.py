from rest_framework import serializers

from evenkeel.core.serializers import Serializer
from evenkeel.questions.catalog import Mood
from evenkeel.questions.models import Answer
from evenkeel.transcriptions.uploads import AudioUploadField

MAX_ANSWER_LENGTH = 1000


class AnswerSaveSerializer(Serializer):
    couple_id = serializers.UUIDField()
    text = serializers.CharField(
        max_length=MAX_ANSWER_LENGTH,
        allow_blank=True,
        help_text="The typed answer, or the transcript of a spoken one, which may be empty.",
    )
    audio = AudioUploadField(required=False)
    keeps_audio = serializers.BooleanField(
        default=False, help_text="Retains the recording of the answer that this one replaces."
    )


class AnswerSerializer(Serializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    text = serializers.SerializerMethodField(help_text="Null for a spoken answer.")
    transcript = serializers.SerializerMethodField(help_text="Null for a typed answer.")
    audio_path = serializers.SerializerMethodField()
    audio_duration_seconds = serializers.FloatField(allow_null=True)
    created_at = serializers.DateTimeField(help_text="Replacing an answer renews it.")

    def get_text(self, answer: Answer) -> str | None:
        return None if answer.audio else answer.text

    def get_transcript(self, answer: Answer) -> str | None:
        return answer.text if answer.audio else None

    def get_audio_path(self, answer: Answer) -> str | None:
        return f"/answers/{answer.id}/audio" if answer.audio else None


class DailyQuestionSerializer(Serializer):
    id = serializers.DateField(source="date")
    date = serializers.DateField()
    text = serializers.CharField()
    mood = serializers.ChoiceField([mood.value for mood in Mood])
    own_answer = AnswerSerializer(allow_null=True)
    partner_answer = AnswerSerializer(allow_null=True, help_text="Null until the caller answers.")
    has_partner_answered = serializers.BooleanField()
    partner_answer_id = serializers.UUIDField(
        allow_null=True, help_text="The `itemId` of the answer's unread item."
    )


class QuestionPageQuerySerializer(Serializer):
    cursor = serializers.DateField(required=False)


class QuestionPageSerializer(Serializer):
    results = DailyQuestionSerializer(many=True)
    next = serializers.DateField(allow_null=True)
