from rest_framework import serializers

from evenkeel.core.serializers import AttributeSerializer, Serializer
from evenkeel.entries.models import MAX_MINUTES, MAX_TITLE_LENGTH
from evenkeel.entries.serializers import SuggestionSerializer
from evenkeel.help_requests.models import RequestStatus
from evenkeel.help_requests.windows import Window


class RequestSuggestionSerializer(SuggestionSerializer):
    task = serializers.CharField()
    phrase = serializers.CharField(
        help_text='The imperative in "Could you ___?". Empty if the task has no such form.'
    )
    window = serializers.ChoiceField(Window.values)


class RequestSuggestionListSerializer(Serializer):
    results = RequestSuggestionSerializer(many=True)


class RequestSuggestionQuerySerializer(Serializer):
    is_offer = serializers.BooleanField(required=False)


class HelpRequestSerializer(AttributeSerializer, RequestSuggestionSerializer):
    id = serializers.UUIDField()
    couple_id = serializers.UUIDField()
    from_user_id = serializers.UUIDField(help_text="The partner who gets help.")
    to_user_id = serializers.UUIDField(help_text="The partner who does the task.")
    status = serializers.ChoiceField(RequestStatus.values, source="current_status")
    is_offer = serializers.BooleanField()
    is_postponed = serializers.BooleanField()
    was_reachable_by_push = serializers.BooleanField()
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField()
    accepted_at = serializers.DateTimeField(allow_null=True)
    responded_at = serializers.DateTimeField(allow_null=True)
    completed_at = serializers.DateTimeField(allow_null=True)
    entry_id = serializers.UUIDField(allow_null=True)


class HelpRequestTaskSerializer(Serializer):
    task = serializers.CharField(max_length=MAX_TITLE_LENGTH)


class HelpRequestCreateSerializer(HelpRequestTaskSerializer):
    id = serializers.UUIDField()
    couple_id = serializers.UUIDField()
    minutes = serializers.IntegerField(min_value=1, max_value=MAX_MINUTES)
    window = serializers.ChoiceField(Window.values, required=False)
    is_offer = serializers.BooleanField(required=False)
