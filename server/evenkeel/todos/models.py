from django.db import models

from evenkeel.accounts.models import User
from evenkeel.core.fields import EncryptedTextField
from evenkeel.core.models import UserRecord


class Todo(UserRecord):
    """A private task. It has no couple, so pairing and unpairing do not affect it."""

    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    title = EncryptedTextField()
    due_at = models.DateTimeField(null=True)
    remind_at = models.DateTimeField(null=True)
    completed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["user", "completed_at"], name="todo_user_completion")]

    @property
    def done(self) -> bool:
        return self.completed_at is not None
