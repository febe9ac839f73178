from rest_framework import serializers

from evenkeel.core.serializers import Serializer
from evenkeel.transcriptions.services import Purpose
from evenkeel.transcriptions.uploads import AudioUploadField


class RecordingSerializer(Serializer):
    audio = AudioUploadField()
    purpose = serializers.ChoiceField(Purpose.values, default=Purpose.ENTRY.value)


class TranscriptionSerializer(Serializer):
    text = serializers.CharField(help_text="Empty when the recording has no speech.")
