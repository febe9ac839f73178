"""The built-in classifier. Importing this module imports scikit-learn."""

from collections.abc import Callable, Sequence

import numpy as np
from numpy.typing import NDArray
from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.svm import LinearSVC

from evenkeel.ai.tagging.beneficiary import apply_beneficiary
from evenkeel.ai.tagging.classification import DEFAULT_MINUTES, UNRECOGNIZED_TASK, Classification
from evenkeel.ai.tagging.corpus import TaskKind, load_task_kinds
from evenkeel.ai.tagging.features import extract_features, extract_terms, extract_word_features
from evenkeel.ai.tagging.lexicon import Term, load_known_text
from evenkeel.ai.tagging.spelling import SpellingCorrector
from evenkeel.ai.tagging.vocabulary import GENERIC_ICON_BY_AREA, Area, Tag
from evenkeel.ai.tagging.words import split_words

# Thresholds on the cosine similarity between a title and its nearest example phrase.
_MIN_SIMILARITY_FOR_ESTIMATE = 0.25
_MIN_SIMILARITY_FOR_KIND = 0.5
_NEIGHBOR_COUNT = 5
# A neighbor's vote is its similarity to this power, so an exact match outvotes partial ones.
_VOTE_EXPONENT = 4


class _FeatureSpace:
    """TF-IDF vectors of the example phrases, and of one title at a time."""

    def __init__(
        self, analyzer: Callable[[Sequence[Term]], list[str]], examples: Sequence[Sequence[Term]]
    ) -> None:
        vectorizer = TfidfVectorizer(analyzer=analyzer, binary=True)
        self.example_vectors = vectorizer.fit_transform(examples)
        self._analyzer = analyzer
        self._column_by_feature: dict[str, int] = vectorizer.vocabulary_
        self._idf: NDArray[np.float64] = vectorizer.idf_

    def vectorize_terms(self, terms: Sequence[Term]) -> tuple[list[int], NDArray[np.float64]]:
        """Return the nonzero columns and their values.

        This equals `TfidfVectorizer.transform`, whose input validation dominates for one title.
        """
        features = self._column_by_feature.keys() & set(self._analyzer(terms))
        columns = sorted(self._column_by_feature[feature] for feature in features)
        values = self._idf[columns]
        return columns, values / np.linalg.norm(values)


class TaskClassifier:
    """A linear model selects the area and tag; the nearest examples in that area, the kind."""

    def __init__(self) -> None:
        self._corrector = SpellingCorrector(split_words(load_known_text()))
        kind_by_example = {
            tuple(extract_terms(phrase, self._corrector)): kind
            for kind in load_task_kinds()
            for phrase in kind.phrases
        }
        examples = list(kind_by_example)
        self._example_kinds = list(kind_by_example.values())
        self._example_mask_by_area = {
            area: np.array([kind.area is area for kind in self._example_kinds]) for area in Area
        }

        self._labels = sorted({(kind.area, kind.tag) for kind in self._example_kinds})
        self._label_space = _FeatureSpace(extract_features, examples)
        self._label_model = LinearSVC(C=0.5, random_state=0).fit(
            self._label_space.example_vectors,
            [self._labels.index((kind.area, kind.tag)) for kind in self._example_kinds],
        )

        self._kind_space = _FeatureSpace(extract_word_features, examples)
        self._kind_vectors = self._kind_space.example_vectors.tocsc()

    def classify_title(self, title: str) -> Classification:
        terms = extract_terms(title, self._corrector)
        if not terms:
            return UNRECOGNIZED_TASK
        predicted_area, predicted_tag = self._predict_label(terms)
        area, tag = apply_beneficiary(area=predicted_area, tag=predicted_tag, terms=terms)
        if area is Area.OTHER:
            return UNRECOGNIZED_TASK
        kind, similarity = self._find_nearest_kind(terms, predicted_area)
        if similarity < _MIN_SIMILARITY_FOR_ESTIMATE or kind.area is Area.OTHER:
            return Classification(None, area, tag, DEFAULT_MINUTES, GENERIC_ICON_BY_AREA[area])
        confident_kind = kind if similarity >= _MIN_SIMILARITY_FOR_KIND else None
        return Classification(confident_kind, area, tag, kind.minutes, kind.icon)

    def _predict_label(self, terms: Sequence[Term]) -> tuple[Area, Tag]:
        columns, values = self._label_space.vectorize_terms(terms)
        scores = self._label_model.coef_[:, columns] @ values + self._label_model.intercept_
        return self._labels[int(scores.argmax())]

    def _find_nearest_kind(self, terms: Sequence[Term], area: Area) -> tuple[TaskKind, float]:
        """Return the kind that the nearest examples in `area` vote for, and its best similarity."""
        columns, values = self._kind_space.vectorize_terms(terms)
        similarities = (self._kind_vectors[:, columns] @ values) * self._example_mask_by_area[area]
        similarities_by_kind: dict[TaskKind, list[float]] = {}
        for index in np.argpartition(-similarities, _NEIGHBOR_COUNT)[:_NEIGHBOR_COUNT]:
            kind = self._example_kinds[index]
            similarities_by_kind.setdefault(kind, []).append(float(similarities[index]))
        nearest_kind = max(
            similarities_by_kind,
            key=lambda kind: sum(value**_VOTE_EXPONENT for value in similarities_by_kind[kind]),
        )
        return nearest_kind, max(similarities_by_kind[nearest_kind])
