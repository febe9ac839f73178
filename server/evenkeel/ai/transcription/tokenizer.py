"""Conversion of the model's token ids to text."""

import io
from collections.abc import Iterable
from pathlib import Path

START_TOKEN_ID = 1
END_TOKEN_ID = 2
# The ids outside this range are control tokens.
TEXT_TOKEN_IDS = range(3, 32_000)
SPACE_MARKER = "▁".encode()


class Tokenizer:
    def __init__(self, path: Path) -> None:
        """Read `path`, a sequence of SentencePiece tokens with one- or two-byte length prefixes."""
        self._tokens: list[bytes] = []
        stream = io.BytesIO(path.read_bytes())
        while prefix := stream.read(1):
            length = prefix[0]
            if length >= 128:
                length += (stream.read(1)[0] - 1) * 128
            self._tokens.append(stream.read(length).replace(SPACE_MARKER, b" "))

    def decode_tokens(self, token_ids: Iterable[int]) -> str:
        tokens = [self._tokens[token_id] for token_id in token_ids if token_id in TEXT_TOKEN_IDS]
        return b"".join(tokens).decode(errors="ignore")
