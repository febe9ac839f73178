"""The built-in classifier. Importing this module imports scikit-learn."""

import math
from collections.abc import Callable, Hashable, Sequence
from typing import Generic, TypeVar

from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.svm import LinearSVC

from evenkeel.ai.tagging.beneficiary import apply_beneficiary
from evenkeel.ai.tagging.classification import DEFAULT_MINUTES, UNRECOGNIZED_TASK, Classification
from evenkeel.ai.tagging.corpus import load_task_kinds
from evenkeel.ai.tagging.features import extract_area_features, extract_terms, extract_word_features
from evenkeel.ai.tagging.lexicon import Term, load_known_text
from evenkeel.ai.tagging.spelling import SpellingCorrector
from evenkeel.ai.tagging.vocabulary import GENERIC_ICON_BY_AREA, Area
from evenkeel.ai.tagging.words import split_words

LabelT = TypeVar("LabelT", bound=Hashable)

# Thresholds on a kind's decision score, which is about 1 for its examples and -1 for others.
_MIN_SCORE_FOR_ESTIMATE = -0.65
_MIN_SCORE_FOR_KIND = 0.0


class _LinearModel(Generic[LabelT]):
    """A one-versus-rest support vector machine on binary feature vectors of unit length."""

    def __init__(
        self,
        extract_features: Callable[[Sequence[Term]], list[str]],
        examples: Sequence[tuple[Sequence[Term], LabelT]],
    ) -> None:
        self._extract_features = extract_features
        self._labels = list(dict.fromkeys(label for _, label in examples))
        index_by_label = {label: index for index, label in enumerate(self._labels)}
        vectorizer = TfidfVectorizer(analyzer=extract_features, binary=True, use_idf=False)
        self._machine = LinearSVC(C=2, tol=0.01, random_state=0).fit(
            vectorizer.fit_transform([terms for terms, _ in examples]),
            [index_by_label[label] for _, label in examples],
        )
        self._column_by_feature: dict[str, int] = vectorizer.vocabulary_

    def predict_label(self, terms: Sequence[Term]) -> tuple[LabelT, float]:
        """Return the best label and its decision score.

        Unseen features count toward the vector's length, so they lower the score. The arithmetic is
        direct because scikit-learn's input validation takes several times as long for one title.
        """
        features = set(self._extract_features(terms))
        seen_features = features & self._column_by_feature.keys()
        columns = sorted(self._column_by_feature[feature] for feature in seen_features)
        weight_sums = self._machine.coef_[:, columns].sum(axis=1)
        scores = weight_sums / math.sqrt(len(features)) + self._machine.intercept_
        return self._labels[int(scores.argmax())], float(scores.max())


class TaskClassifier:
    """One model selects the area and tag, and that area's model selects the kind of task."""

    def __init__(self) -> None:
        self._corrector = SpellingCorrector(split_words(load_known_text()))
        examples = [
            (extract_terms(phrase, self._corrector), kind)
            for kind in load_task_kinds()
            for phrase in kind.phrases
        ]
        self._area_model = _LinearModel(
            extract_area_features, [(terms, (kind.area, kind.tag)) for terms, kind in examples]
        )
        self._kind_model_by_area = {
            area: _LinearModel(
                extract_word_features,
                [(terms, kind) for terms, kind in examples if kind.area is area],
            )
            for area in Area
            if area is not Area.OTHER
        }

    def classify_title(self, title: str) -> Classification:
        terms = extract_terms(title, self._corrector)
        if not terms:
            return UNRECOGNIZED_TASK
        (predicted_area, predicted_tag), _ = self._area_model.predict_label(terms)
        area, tag = apply_beneficiary(area=predicted_area, tag=predicted_tag, terms=terms)
        if area is Area.OTHER:
            return UNRECOGNIZED_TASK
        # "Vacuumed the nursery" counts as parenting, but its kind is still a chore.
        kind_area = area if predicted_area is Area.OTHER else predicted_area
        kind, score = self._kind_model_by_area[kind_area].predict_label(terms)
        if score < _MIN_SCORE_FOR_ESTIMATE:
            return Classification(None, area, tag, DEFAULT_MINUTES, GENERIC_ICON_BY_AREA[area])
        confident_kind = kind if score >= _MIN_SCORE_FOR_KIND else None
        return Classification(confident_kind, area, tag, kind.minutes, kind.icon)
