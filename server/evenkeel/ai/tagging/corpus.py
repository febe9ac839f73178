"""The kinds of task and their example phrases, from `data/kinds/*.toml`."""

from dataclasses import dataclass, field
from functools import cache

from evenkeel.ai.tagging.data_files import DATA_DIRECTORY, read_toml
from evenkeel.ai.tagging.vocabulary import Area, Tag, TaskIcon


@dataclass(frozen=True, kw_only=True)
class TaskKind:
    id: str
    area: Area
    tag: Tag
    minutes: int
    icon: TaskIcon
    request_phrase: str
    """Lower-case imperative, such as "cook dinner"."""
    past_phrase: str
    """Lower-case past tense, such as "cooked dinner"."""
    is_transferable: bool
    """Whether a partner could take the task over."""
    phrases: tuple[str, ...] = field(repr=False, compare=False)
    """The training examples, `request_phrase` and `past_phrase` included."""


@cache
def load_task_kinds() -> tuple[TaskKind, ...]:
    return tuple(
        TaskKind(
            id=kind_id,
            area=Area(table["area"]),
            tag=Tag(table["tag"]),
            minutes=table["minutes"],
            icon=TaskIcon(table["icon"]),
            request_phrase=table["request_phrase"],
            past_phrase=table["past_phrase"],
            is_transferable=table["is_transferable"],
            phrases=(table["request_phrase"], table["past_phrase"], *table["phrases"]),
        )
        for path in sorted((DATA_DIRECTORY / "kinds").glob("*.toml"))
        for kind_id, table in read_toml(path).items()
    )


def load_corpus_phrases() -> list[str]:
    """Return every distinct example phrase."""
    return list(dict.fromkeys(phrase for kind in load_task_kinds() for phrase in kind.phrases))
