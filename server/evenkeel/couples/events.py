from evenkeel.core.events import publish_event
from evenkeel.couples.models import CoupleRecord


def publish_record_change(*, resource: str, record: CoupleRecord) -> None:
    """Publish to both members, or only to the record's author after the couple has ended."""
    user_ids = record.couple.member_ids if record.couple.is_active else [record.user_id]
    publish_event(resource=resource, record_id=record.id, user_ids=user_ids)
