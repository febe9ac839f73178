from evenkeel.ai.tagging import Area, Tag, classify_titles_locally, load_task_kinds

HOUSEHOLD_KINDS = [kind for kind in load_task_kinds() if kind.area is not Area.OTHER]


def test_kind_ids_are_unique_across_files():
    kind_ids = [kind.id for kind in load_task_kinds()]

    assert len(kind_ids) == len(set(kind_ids))


def test_emotional_support_is_never_transferable():
    transferable_kinds = [kind for kind in HOUSEHOLD_KINDS if kind.is_transferable]

    assert {kind.tag for kind in transferable_kinds} == {Tag.CARE, Tag.RHYTHM}


def test_request_and_past_phrases_start_in_lower_case():
    phrases = [text for kind in HOUSEHOLD_KINDS for text in (kind.request_phrase, kind.past_phrase)]

    assert [phrase for phrase in phrases if not phrase[0].islower()] == []


def test_request_phrase_is_classified_as_its_own_kind():
    results = classify_titles_locally([kind.request_phrase for kind in HOUSEHOLD_KINDS])

    assert [result.kind for result in results] == HOUSEHOLD_KINDS
