import unicodedata
from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from evenkeel.accounts.models import BalanceChipStyle, Budget, IdentityProvider, ReminderTone
from evenkeel.core.serializers import Serializer, TimezoneField, WallClockField, list_timezone_names
from evenkeel.couples.serializers import CoupleSerializer

MAX_PASSWORD_LENGTH = 128
MAX_ID_TOKEN_LENGTH = 4096


class AccountEmailField(serializers.EmailField):
    """An email address, trimmed and in lowercase."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        # Keyboards encode an accented letter as either one or two code points.
        return unicodedata.normalize("NFC", super().to_internal_value(data))


class NewPasswordField(PasswordField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=8, **kwargs)
        self.validators.append(validate_password)


class DeviceTimezoneField(serializers.CharField):
    """The zone that a phone reports. An unknown one becomes UTC, so that sign-up succeeds."""

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        return name if name in list_timezone_names() else "UTC"


class SignupSerializer(Serializer):
    email = AccountEmailField()
    password = NewPasswordField()
    timezone = DeviceTimezoneField(required=False)


class LoginSerializer(Serializer):
    email = AccountEmailField()
    password = PasswordField()


class ProviderClientSerializer(Serializer):
    provider = serializers.ChoiceField(IdentityProvider.values)
    platform = serializers.CharField(help_text="React Native's `Platform.OS`.")
    client_id = serializers.CharField()


class ProviderClientListSerializer(Serializer):
    results = ProviderClientSerializer(many=True)


class NonceSerializer(Serializer):
    nonce = serializers.CharField()


class PlatformSignInSerializer(Serializer):
    provider = serializers.ChoiceField(IdentityProvider.values)
    id_token = serializers.CharField(max_length=MAX_ID_TOKEN_LENGTH)
    timezone = DeviceTimezoneField(required=False)


class ReauthenticationSerializer(Serializer):
    """Either `password`, or `provider` with an `idToken` that has a fresh nonce."""

    password = PasswordField(required=False)
    provider = serializers.ChoiceField(IdentityProvider.values, required=False)
    id_token = serializers.CharField(max_length=MAX_ID_TOKEN_LENGTH, required=False)

    def validate(self, attrs: dict[str, str]) -> dict[str, str]:
        if "password" not in attrs and not {"provider", "id_token"} <= attrs.keys():
            message = "Required unless provider and idToken are given."
            raise serializers.ValidationError({"password": message}, "required")
        return attrs


class PasswordChangeSerializer(ReauthenticationSerializer):
    new_password = NewPasswordField()


class ResetCodeSerializer(Serializer):
    email = AccountEmailField()


class PasswordResetSerializer(ResetCodeSerializer):
    code = serializers.CharField(max_length=20)
    new_password = NewPasswordField()

    def validate_code(self, text: str) -> str:
        """Keep the digits, in ASCII whatever the keyboard's script."""
        return "".join(str(int(character)) for character in text if character.isdecimal())


class ProfileSerializer(Serializer):
    display_name = serializers.CharField(max_length=50)
    interests = serializers.ListField(child=serializers.CharField(max_length=30), max_length=10)
    city = serializers.CharField(max_length=100, allow_blank=True)
    budget = serializers.ChoiceField(Budget.values)
    timezone = TimezoneField()
    quiet_start = WallClockField()
    quiet_end = WallClockField()
    reminder_tone = serializers.ChoiceField(ReminderTone.values)
    evening_reminder_enabled = serializers.BooleanField()
    balance_chip_style = serializers.ChoiceField(BalanceChipStyle.values)

    def validate_interests(self, interests: list[str]) -> list[str]:
        """Drop repeats that differ only in case."""
        return list({interest.casefold(): interest for interest in interests}.values())


class PartnerSerializer(Serializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    interests = serializers.ListField(child=serializers.CharField())


class UserSerializer(PartnerSerializer, ProfileSerializer):
    email = serializers.CharField()
    city = serializers.CharField()
    has_password = serializers.BooleanField(source="has_usable_password")
    couple_id = serializers.UUIDField(source="active_couple.id", allow_null=True)
    couple = CoupleSerializer(source="current_couple", allow_null=True)
    partner = PartnerSerializer(allow_null=True)


class SignInSerializer(Serializer):
    token = serializers.CharField()
    user = UserSerializer()
