from rest_framework import serializers

from evenkeel.core.serializers import EditSerializer, Serializer
from evenkeel.entries.models import MAX_TITLE_LENGTH


class TodoSerializer(Serializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    title = serializers.CharField()
    due_at = serializers.DateTimeField(allow_null=True)
    remind_at = serializers.DateTimeField(allow_null=True)
    done = serializers.BooleanField()
    completed_at = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()


class TodoFieldsSerializer(Serializer):
    # A completed to-do can be logged as an entry under the same title.
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    due_at = serializers.DateTimeField(allow_null=True, required=False)
    remind_at = serializers.DateTimeField(allow_null=True, required=False)


class TodoCreateSerializer(TodoFieldsSerializer):
    id = serializers.UUIDField()


class TodoEditSerializer(TodoFieldsSerializer, EditSerializer):
    done = serializers.BooleanField()
