"""A linear classifier. It has no intercept, so an area's score is a sum over the text's words."""

import tomllib
from collections.abc import Mapping, Sequence
from importlib.resources import files

import numpy as np
from numpy.typing import NDArray
from sklearn.feature_extraction import DictVectorizer
from sklearn.svm import LinearSVC

from esen.gateways.classifier.area_match import AreaMatch
from esen.gateways.classifier.features import Span, combine_features, extract_spans
from esen.gateways.classifier.quotes import select_quotes

Scores = NDArray[np.float64]

# Not a valid area id, so it cannot collide with one.
OFF_TOPIC = "(off topic)"
MAX_AREA_COUNT = 3
# The score of a typical term is about 2. A text needs one word or pair at this level.
MIN_SPAN_SCORE = 0.7
# A further area is returned when its score is within this distance of the best one.
MAX_SCORE_GAP = 0.6


class AreaClassifier:
    def __init__(self, texts_by_area: Mapping[str, Sequence[str]]) -> None:
        texts_by_label = {**texts_by_area, OFF_TOPIC: _load_off_topic_texts()}
        labels = [label for label, texts in texts_by_label.items() for _ in texts]
        self._vectorizer = DictVectorizer()
        matrix = self._vectorizer.fit_transform(
            combine_features(extract_spans(text))
            for texts in texts_by_label.values()
            for text in texts
        )
        # DictVectorizer returns 64-bit indices, which LinearSVC rejects.
        matrix.indices = matrix.indices.astype(np.int32)
        matrix.indptr = matrix.indptr.astype(np.int32)
        model = LinearSVC(fit_intercept=False, random_state=0).fit(matrix, labels)
        self._labels: list[str] = model.classes_.tolist()
        # After centring, an unknown word scores 0 and a positive score favours the label.
        self._weights: Scores = np.ascontiguousarray((model.coef_ - model.coef_.mean(axis=0)).T)

    def classify(self, text: str) -> list[AreaMatch]:
        spans = extract_spans(text)
        if not spans:
            return []
        span_scores = self._score_spans(spans)
        scores = (self._vectorizer.transform(combine_features(spans)) @ self._weights)[0]
        ranking = np.argsort(-scores)
        best = ranking[0]
        if self._labels[best] == OFF_TOPIC or span_scores[:, best].max() < MIN_SPAN_SCORE:
            return []
        return [
            AreaMatch(self._labels[i], select_quotes(text, spans, span_scores[:, i].tolist()))
            for i in ranking
            if self._labels[i] != OFF_TOPIC and scores[best] - scores[i] <= MAX_SCORE_GAP
        ][:MAX_AREA_COUNT]

    def _score_spans(self, spans: list[Span]) -> Scores:
        scores: Scores = self._vectorizer.transform(s.features for s in spans) @ self._weights
        return scores


def _load_off_topic_texts() -> list[str]:
    path = files("esen").joinpath("data", "off_topic.toml")
    text_lists = tomllib.loads(path.read_text(encoding="utf-8"))
    return [text for texts in text_lists.values() for text in texts]
