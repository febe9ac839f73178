from contextlib import suppress
from uuid import UUID

from django.db import transaction

from evenkeel.accounts.models import User
from evenkeel.accounts.sessions import end_sessions
from evenkeel.core.events import publish_event
from evenkeel.couples.selectors import CoupleEndedError
from evenkeel.couples.services import end_couple
from evenkeel.help_requests.services import close_open_requests
from evenkeel.pacts.services import end_couple_pacts
from evenkeel.privacy.models import AccountDeletion, Archive
from evenkeel.privacy.selectors import get_archive
from evenkeel.push.models import PendingPush
from evenkeel.unread_items.models import UnreadItem


@transaction.atomic
def leave_couple(*, user: User, couple_id: UUID) -> None:
    """End the couple with all that is open in it, and give the user's partner the archive."""
    couple = end_couple(leaver=user, couple_id=couple_id)
    close_open_requests(couple=couple)
    end_couple_pacts(couple=couple)
    PendingPush.objects.filter(couple=couple).delete()
    UnreadItem.objects.filter(couple=couple).delete()

    [partner_id] = set(couple.member_ids) - {user.id}
    archive = Archive.objects.create(
        user_id=partner_id, couple=couple, partner_name=user.display_name
    )
    publish_event(resource="archives", record_id=archive.id, user_ids=[partner_id])


def hide_archive(*, user: User, archive_id: UUID) -> None:
    get_archive(viewer=user, archive_id=archive_id).delete()
    publish_event(resource="archives", record_id=archive_id, user_ids=[user.id])


@transaction.atomic
def close_account(*, user: User) -> None:
    """Unpair `user`, remove every way to sign in, free the email, and mark the rest for purging."""
    leave_current_couple(user=user)
    # Unique, and not an address, so no sign-in or reset request can name it.
    user.email = str(user.id)
    user.set_unusable_password()
    user.save(update_fields=["email", "password"])
    user.identities.all().delete()
    user.reset_codes.all().delete()
    end_sessions(sessions=user.sessions.all())
    AccountDeletion.objects.get_or_create(user=user)


@transaction.atomic
def leave_current_couple(*, user: User) -> None:
    """Leave the active couple or withdraw the open invite, whichever `user` has."""
    if couple := user.active_couple:
        with suppress(CoupleEndedError):  # The partner left first.
            leave_couple(user=user, couple_id=couple.id)
    # The lock keeps the invite from being accepted between this read and its deletion.
    user.refresh_from_db(from_queryset=User.objects.select_for_update(no_key=True))
    if user.current_couple and not user.active_couple:
        user.current_couple.delete()
        user.current_couple = None
