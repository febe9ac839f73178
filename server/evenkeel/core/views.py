"""The base classes of every API view."""

from typing import TYPE_CHECKING, Any, cast

from django.db.models import QuerySet
from djangorestframework_camel_case.util import underscoreize
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView

from evenkeel.core.pagination import Pagination

if TYPE_CHECKING:
    from evenkeel.accounts.models import User

SerializerClass = type[BaseSerializer[Any]]


class ApiView(APIView):
    """A route for signed-in users: it validates, calls a service or selector, and serializes."""

    pagination_class = Pagination

    @property
    def user(self) -> "User":
        return cast("User", self.request.user)

    @property
    def serializer_context(self) -> dict[str, Any]:
        return {"request": self.request, "viewer": self.user}

    def read_body(self, serializer_class: SerializerClass) -> dict[str, Any]:
        """Return the validated body. Every field of a PATCH is optional."""
        is_partial = self.request.method == "PATCH"
        return self._validate_input(serializer_class, self.request.data, is_partial=is_partial)

    def read_edit(self, serializer_class: SerializerClass) -> dict[str, Any]:
        """Return an `EditSerializer` body as a service's `changes` and `edited_at` arguments."""
        changes = self.read_body(serializer_class)
        return {"edited_at": changes.pop("edited_at", None), "changes": changes}

    def read_query(self, serializer_class: SerializerClass) -> dict[str, Any]:
        parameters = underscoreize(self.request.query_params.dict())
        return self._validate_input(serializer_class, parameters)

    def serialize(self, serializer_class: SerializerClass, value: Any, many: bool = False) -> Any:
        return serializer_class(value, many=many, context=self.serializer_context).data

    def paginate(self, serializer_class: SerializerClass, records: QuerySet[Any]) -> Response:
        paginator = self.pagination_class()
        page = paginator.paginate_queryset(records, self.request)
        return paginator.get_paginated_response(self.serialize(serializer_class, page, many=True))

    def _validate_input(
        self, serializer_class: SerializerClass, data: Any, *, is_partial: bool = False
    ) -> dict[str, Any]:
        serializer = serializer_class(
            data=data, partial=is_partial, context=self.serializer_context
        )
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class PublicView(ApiView):
    """A route that needs no session and ignores the Authorization header."""

    authentication_classes = ()
    permission_classes = ()
