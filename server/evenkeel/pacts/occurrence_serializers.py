from typing import Any

from rest_framework import serializers

from evenkeel.core.serializers import AttributeSerializer, Serializer
from evenkeel.entries.serializers import (
    EntryFieldsSerializer,
    EntrySerializer,
    SuggestionSerializer,
)
from evenkeel.pacts.occurrences import Occurrence


class OccurrenceDateSerializer(Serializer):
    date = serializers.DateField(help_text="The occurrence's date in the couple's time zone.")


class PactCompletionCreateSerializer(EntryFieldsSerializer, OccurrenceDateSerializer):
    id = serializers.UUIDField(help_text="The id of the new entry.")
    couple_id = serializers.UUIDField()
    pact_id = serializers.UUIDField()


class PactEntrySerializer(EntrySerializer, OccurrenceDateSerializer):
    pact_id = serializers.UUIDField()


class PactCompletionSerializer(Serializer):
    entry_id = serializers.UUIDField()
    user_id = serializers.UUIDField()


class OccurrenceSerializer(AttributeSerializer, OccurrenceDateSerializer):
    pact_id = serializers.UUIDField()
    starts_at = serializers.DateTimeField()
    alert_at = serializers.DateTimeField()
    owner_user_id = serializers.UUIDField(help_text="The pact's owner, or whoever took this one.")
    is_skipped = serializers.BooleanField()
    is_provisional = serializers.BooleanField(help_text="The partner has yet to agree.")
    completion = PactCompletionSerializer(allow_null=True)

    def to_representation(self, instance: Occurrence) -> dict[str, Any]:
        data = super().to_representation(instance)
        if instance.completion:
            data["completion"] = self.fields["completion"].to_representation(instance.completion)
        return data


class PactTaskSerializer(SuggestionSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    owner_user_id = serializers.UUIDField()


class OccurrenceListSerializer(Serializer):
    results = OccurrenceSerializer(many=True)
    pacts = PactTaskSerializer(many=True)
