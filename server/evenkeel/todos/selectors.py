from datetime import timedelta

from django.db.models import Q, QuerySet
from django.utils import timezone

from evenkeel.accounts.models import User
from evenkeel.todos.models import Todo

# The longest local day, so that the app can show everything that was completed today.
RECENT_COMPLETION_WINDOW = timedelta(hours=25)


def list_current_todos(*, user: User) -> QuerySet[Todo]:
    """Return the open and the recently completed to-dos of `user`."""
    cutoff = timezone.now() - RECENT_COMPLETION_WINDOW
    return Todo.objects.filter(Q(completed_at=None) | Q(completed_at__gte=cutoff), user=user)
