from datetime import timedelta
from functools import cache
from pathlib import Path

import resvg_py

from dev.demo.couple import DemoCouple
from evenkeel.moments.models import Moment
from evenkeel.moments.photos import EncodedPhoto, encode_photo
from evenkeel.moments.services import build_photo_fields

PICTURE_DIRECTORY = Path(__file__).parent / "pictures"
TIME_BETWEEN_MOMENTS = timedelta(days=2, hours=14)

# The text and the picture's name, newest first. Sam and Alex alternate as the author.
MOMENTS = (
    ("We missed the ferry and got this sunset instead.", "harbor"),
    ("Dancing in the kitchen while the pasta boiled over.", None),
    ("You did the voices for the whole instruction manual.", None),
    ("Sunday pancakes. A personal best.", "pancakes"),
    ("The power went out and we played cards by candlelight until midnight.", None),
    ("You fell asleep on my shoulder two minutes into the movie you picked.", None),
    ("Too cold to sleep, too many stars to care.", "campsite"),
    ("The neighbor’s dog chose us. We are his people now.", None),
    ("Finding your note in my lunch.", None),
    ("We said “one more episode” at the exact same time.", None),
    ("Getting lost on purpose and finding the tiny bookshop.", None),
    ("Made it to the top. You carried the snacks and, briefly, me.", "summit"),
    ("Our basil is alive. Against all odds.", None),
    ("Singing the wrong words, loudly, all the way home.", None),
    ("You met me at the station with an umbrella and a cookie.", None),
    ("The great blanket fort, built by two adults with jobs.", None),
    ("Laughing so hard in the cereal aisle that we had to leave.", None),
    ("Coffee on the steps, saying nothing at all.", None),
)


def add_demo_moments(demo: DemoCouple) -> None:
    Moment.objects.bulk_create(
        Moment(
            couple=demo.couple,
            user=demo.alex if index % 2 else demo.sam,
            text=text,
            created_at=demo.now - (index + 0.4) * TIME_BETWEEN_MOMENTS,
            draw_index=index,
            **build_photo_fields(render_picture(picture_name) if picture_name else None),
        )
        for index, (text, picture_name) in enumerate(MOMENTS)
    )


@cache
def render_picture(name: str) -> EncodedPhoto:
    svg = (PICTURE_DIRECTORY / f"{name}.svg").read_text(encoding="utf-8")
    return encode_photo(resvg_py.svg_to_bytes(svg_string=svg, skip_system_fonts=True))
