"""A linear classifier without an intercept: an area's score is a sum over the text's spans."""

import tomllib
from collections.abc import Mapping, Sequence
from importlib.resources import files
from typing import Any

import numpy as np
from numpy.typing import NDArray
from sklearn.feature_extraction import DictVectorizer
from sklearn.svm import LinearSVC

from esen.gateways.classifier.area_match import AreaMatch
from esen.gateways.classifier.features import (
    combine_features,
    extract_spans,
    get_repetition_weights,
)
from esen.gateways.classifier.quotes import select_quotes

FloatArray = NDArray[np.float64]

NAIVE_BAYES_WEIGHT = 0.2
NAIVE_BAYES_SMOOTHING = 0.01

# A typical term scores about 4 for its area, and an unknown word about 0.
MIN_BEST_SCORE = 1.7
# The share of the off-topic score that is added to MIN_BEST_SCORE.
OFF_TOPIC_PENALTY = 0.5
# An area is returned if it reaches this share of the best score, with one span that is worth
# quoting as the reason.
MIN_RELATIVE_SCORE = 0.35
MIN_SPAN_SCORE = 0.9
MAX_AREA_COUNT = 3


class AreaClassifier:
    def __init__(self, texts_by_area: Mapping[str, Sequence[str]]) -> None:
        self._area_ids = list(texts_by_area)
        # Off-topic text is the last class.
        texts_by_class = [*texts_by_area.values(), _load_off_topic_texts()]
        self._vectorizer = DictVectorizer(sort=False)
        matrix = self._vectorizer.fit_transform(
            combine_features(extract_spans(text)) for texts in texts_by_class for text in texts
        )
        # DictVectorizer returns 64-bit indices, which LinearSVC rejects.
        matrix.indices = matrix.indices.astype(np.int32)
        matrix.indptr = matrix.indptr.astype(np.int32)
        labels = np.repeat(range(len(texts_by_class)), [len(texts) for texts in texts_by_class])
        weights = np.column_stack(
            [_fit_class_weights(matrix, labels == label) for label in range(len(texts_by_class))]
        )
        # After centring, a positive weight favours its class over the average one.
        self._weights = weights - weights.mean(axis=1, keepdims=True)

    def classify(self, text: str) -> list[AreaMatch]:
        spans = extract_spans(text)
        if not spans:
            return []
        span_scores = self._vectorizer.transform(span.features for span in spans) @ self._weights
        class_scores = get_repetition_weights(spans) @ span_scores
        return [
            AreaMatch(self._area_ids[index], select_quotes(text, spans, span_scores[:, index]))
            for index in _select_area_indices(class_scores, span_scores.max(axis=0))
        ]


def _fit_class_weights(matrix: Any, is_member: NDArray[np.bool_]) -> FloatArray:
    """The SVM separates similar areas. The naive Bayes term favours an area's frequent words."""
    svm = LinearSVC(fit_intercept=False, tol=0.01, random_state=0).fit(matrix, is_member)
    log_counts = np.log(matrix.T @ is_member + NAIVE_BAYES_SMOOTHING)
    weights: FloatArray = svm.coef_[0] + NAIVE_BAYES_WEIGHT * log_counts
    return weights


def _select_area_indices(class_scores: FloatArray, best_span_scores: FloatArray) -> list[int]:
    *area_scores, off_topic_score = class_scores
    best_score = max(area_scores)
    if best_score < MIN_BEST_SCORE + OFF_TOPIC_PENALTY * max(off_topic_score, 0):
        return []
    indices = [
        index
        for index, score in enumerate(area_scores)
        if score >= best_score * MIN_RELATIVE_SCORE and best_span_scores[index] >= MIN_SPAN_SCORE
    ]
    return sorted(indices, key=lambda index: -area_scores[index])[:MAX_AREA_COUNT]


def _load_off_topic_texts() -> list[str]:
    path = files("esen").joinpath("data", "off_topic.toml")
    text_lists = tomllib.loads(path.read_text(encoding="utf-8"))
    return [text for texts in text_lists.values() for text in texts]
