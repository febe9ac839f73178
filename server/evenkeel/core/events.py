"""Tells open apps which record changed. Events carry no content, and losing one is harmless."""

import asyncio
import logging
from collections.abc import Iterable
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers

from evenkeel.core.after_response import run_after_response

PUBLISH_TIMEOUT_SECONDS = 0.25

logger = logging.getLogger(__name__)


def publish_event(*, resource: str, record_id: UUID | str, user_ids: Iterable[UUID]) -> None:
    """Send `{resource, id}` after commit. `resource` is the route's first path segment."""
    message = {"type": "record.changed", "resource": resource, "id": str(record_id)}
    send_to_sockets(message=message, user_ids=user_ids)


def send_to_sockets(*, message: dict[str, str], user_ids: Iterable[UUID]) -> None:
    """After commit, pass `message` to the consumer method that its `type` names."""
    groups = {get_group_name(user_id) for user_id in user_ids}

    def send_message() -> None:
        async_to_sync(_send_to_groups)(groups, message)

    # A slow Redis must neither delay the response nor keep its database connection in use.
    run_after_response(send_message)


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


async def _send_to_groups(groups: set[str], message: dict[str, str]) -> None:
    layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            for group in groups:
                await layer.group_send(group, message)
    except Exception as error:  # The write is committed, so its caller must not fail.
        logger.warning("Publishing %s failed: %s", message["type"], type(error).__name__)
