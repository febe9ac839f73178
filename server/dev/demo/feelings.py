from datetime import timedelta
from typing import Literal, NamedTuple

from dev.demo.couple import DemoCouple
from evenkeel.feelings.models import Feeling, FeelingReply
from evenkeel.unread_items.kinds import UnreadKind
from evenkeel.unread_items.models import UnreadItem

REPLY_DELAY = timedelta(minutes=9)


class DemoFeeling(NamedTuple):
    author: Literal["alex", "sam"]
    age: timedelta
    emotion: str
    intensity: int
    need: str = ""
    note: str = ""
    reply: str = ""
    is_private: bool = False


# The first one is Alex's unread item.
DEMO_FEELINGS = (
    DemoFeeling(
        "sam",
        timedelta(minutes=12),
        "tired",
        3,
        need="hug",
        note="Up twice with Mia, then meetings all day. It’s not about you.",
    ),
    DemoFeeling(
        "alex",
        timedelta(days=1, hours=1),
        "overwhelmed",
        4,
        need="hand",
        note="Three deadlines, and the laundry has formed a mountain range.",
        reply="I’ve got dinner and bedtime. Go and finish.",
    ),
    DemoFeeling(
        "alex",
        timedelta(days=2, hours=3),
        "anxious",
        2,
        note="Still waiting to hear about the job.",
        is_private=True,
    ),
    DemoFeeling(
        "sam",
        timedelta(days=3),
        "loved",
        5,
        need="sharing",
        note="Found your note in my coat pocket.",
        reply="You are. So much.",
    ),
    DemoFeeling("alex", timedelta(days=5), "calm", 3, reply="Enjoy every minute"),
    DemoFeeling("sam", timedelta(days=8), "stressed", 4, "space", reply="Take the time you need"),
    DemoFeeling("alex", timedelta(days=12), "happy", 4, "sharing", reply="That makes me happy too"),
)


def add_demo_feelings(demo: DemoCouple) -> None:
    feelings, replies = [], []
    for item in DEMO_FEELINGS:
        author, partner = (demo.alex, demo.sam) if item.author == "alex" else (demo.sam, demo.alex)
        created_at = demo.now - item.age
        feeling = Feeling(
            couple=demo.couple,
            user=author,
            emotion=item.emotion,
            intensity=item.intensity,
            need=item.need,
            note=item.note,
            is_private=item.is_private,
            created_at=created_at,
            posted_at=created_at,
        )
        feelings.append(feeling)
        if item.reply:
            replied_at = created_at + REPLY_DELAY
            replies.append(
                FeelingReply(feeling=feeling, user=partner, text=item.reply, created_at=replied_at)
            )
    Feeling.objects.bulk_create(feelings)
    FeelingReply.objects.bulk_create(replies)
    UnreadItem.objects.create(
        couple=demo.couple,
        recipient=demo.alex,
        kind=UnreadKind.FEELING,
        item_id=feelings[0].id,
        created_at=feelings[0].created_at,
    )
