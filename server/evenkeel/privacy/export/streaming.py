"""Writes a ZIP to the response as it is produced, with no temporary file."""

from collections.abc import AsyncIterator, Iterable, Iterator
from io import RawIOBase
from typing import Any, NamedTuple
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from asgiref.sync import sync_to_async
from django.utils import timezone

from evenkeel.core.database import release_database_connection

MIN_CHUNK_BYTES = 64 * 1024


class ZipMember(NamedTuple):
    path: str
    parts: Iterable[bytes]


class ChunkBuffer(RawIOBase):
    """It cannot seek, so ZipFile writes each member's size after its content."""

    def __init__(self) -> None:
        self.content = bytearray()

    def write(self, data: Any) -> int:
        self.content += data
        return len(data)

    def pop_chunk(self) -> bytes:
        chunk = bytes(self.content)
        self.content.clear()
        return chunk


def stream_zip(members: Iterable[ZipMember]) -> Iterator[bytes]:
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w") as zip_file:
        for member in members:
            info = ZipInfo(member.path, date_time=timezone.now().timetuple()[:6])
            info.compress_type = ZIP_DEFLATED
            with zip_file.open(info, "w") as member_file:
                for part in member.parts:
                    member_file.write(part)
                    if len(buffer.content) >= MIN_CHUNK_BYTES:
                        yield buffer.pop_chunk()
    yield buffer.pop_chunk()


async def iterate_in_thread(chunks: Iterator[bytes]) -> AsyncIterator[bytes]:
    """Under ASGI, Django reads a synchronous iterator to its end before it sends anything."""

    def read_next_chunk() -> bytes | None:
        try:
            return next(chunks, None)
        finally:
            release_database_connection()  # A slow download must not occupy the pool.

    while (chunk := await sync_to_async(read_next_chunk)()) is not None:
        yield chunk
