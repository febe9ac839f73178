from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.core.pagination import Pagination
from evenkeel.core.views import ApiView
from evenkeel.todos.selectors import list_current_todos
from evenkeel.todos.serializers import TodoCreateSerializer, TodoEditSerializer, TodoSerializer
from evenkeel.todos.services import create_todo, delete_todo, update_todo


class TodoPagination(Pagination):
    page_size = 200


class TodosView(ApiView):
    pagination_class = TodoPagination

    @extend_schema(responses=TodoSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The caller's open to-dos and those completed in the last 25 hours, newest first."""
        return self.paginate(TodoSerializer, list_current_todos(user=self.user))

    @extend_schema(request=TodoCreateSerializer, responses={201: TodoSerializer})
    def post(self, request: Request) -> Response:
        todo = create_todo(user=self.user, **self.read_body(TodoCreateSerializer))
        return Response(self.serialize(TodoSerializer, todo), status=201)


class TodoView(ApiView):
    @extend_schema(request=TodoEditSerializer, responses=TodoSerializer)
    def patch(self, request: Request, pk: UUID) -> Response:
        edit = self.read_edit(TodoEditSerializer)
        todo = update_todo(user=self.user, todo_id=pk, **edit)
        return Response(self.serialize(TodoSerializer, todo))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        delete_todo(user=self.user, todo_id=pk)
        return Response(status=204)
