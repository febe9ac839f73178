from rest_framework import serializers

from evenkeel.core.serializers import Serializer, WallClockField
from evenkeel.entries.models import MAX_MINUTES, MAX_TITLE_LENGTH
from evenkeel.entries.serializers import SuggestionSerializer
from evenkeel.pacts.models import ALERT_LEADS_MIN, PactChange, PactStatus


class PactTermsSerializer(Serializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    owner_user_id = serializers.UUIDField()
    weekdays = serializers.ListField(
        child=serializers.IntegerField(min_value=1, max_value=7),
        min_length=1,
        max_length=7,
        help_text="ISO weekdays: 1 is Monday.",
    )
    time = WallClockField(help_text="In the couple's time zone.")
    alert_lead_min = serializers.ChoiceField(ALERT_LEADS_MIN)
    minutes = serializers.IntegerField(min_value=1, max_value=MAX_MINUTES, required=False)

    def validate_weekdays(self, weekdays: list[int]) -> list[int]:
        return sorted(set(weekdays))


class PactSerializer(SuggestionSerializer, PactTermsSerializer):
    id = serializers.UUIDField()
    couple_id = serializers.UUIDField()
    status = serializers.ChoiceField(PactStatus.values)
    revision = serializers.IntegerField()
    last_change = serializers.ChoiceField(PactChange.values)
    changed_by = serializers.UUIDField(source="changed_by_id")
    proposed_by = serializers.UUIDField(source="proposed_by_id")
    agreed_by = serializers.ListField(child=serializers.UUIDField())
    agreed_on = serializers.DateField(allow_null=True, help_text="Null if never agreed.")
    previous_terms = PactTermsSerializer(
        allow_null=True, help_text="The terms that an open proposal replaces."
    )


class PactListSerializer(Serializer):
    results = PactSerializer(many=True)


class PactCreateSerializer(PactTermsSerializer):
    id = serializers.UUIDField()
    couple_id = serializers.UUIDField()


class PactRevisionSerializer(Serializer):
    revision = serializers.IntegerField(help_text="The revision that the caller saw.")


class PactEditSerializer(PactTermsSerializer, PactRevisionSerializer):
    pass
