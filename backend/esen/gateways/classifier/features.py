"""Turns words into weighted word and character n-grams."""

import math
from collections import Counter, defaultdict
from dataclasses import dataclass
from itertools import pairwise

from esen.gateways.classifier.words import Word, split_clauses

Features = dict[str, float]

CHARACTER_NGRAM_SIZES = (3, 4)
CHARACTER_NGRAM_WEIGHT = 0.6
WHOLE_WORD_WEIGHT = 0.6
STEM_WEIGHT = 0.6
CONTENT_PAIR_WEIGHT = 0.5
STOP_WORD_PAIR_WEIGHT = 0.3


@dataclass(frozen=True)
class Span:
    """One word, or a pair of words."""

    words: tuple[Word, ...]
    features: Features


def extract_spans(text: str) -> list[Span]:
    """Returns each content word, and each pair of neighbours in a clause that contains one."""
    spans: list[Span] = []
    for words in split_clauses(text):
        content_words = [word for word in words if word.is_content]
        spans += map(_create_word_span, content_words)
        # Stop words in between are skipped: "ringing in my ears" has the pair "ringing ears".
        spans += (_create_pair_span(*pair, CONTENT_PAIR_WEIGHT) for pair in pairwise(content_words))
        spans += (
            _create_pair_span(first, second, STOP_WORD_PAIR_WEIGHT)
            for first, second in pairwise(words)
            if first.is_content != second.is_content
        )
    return spans


def get_repetition_weights(spans: list[Span]) -> list[float]:
    """Makes n occurrences of a span count as 1 + ln(n), so that repetition cannot dominate."""
    keys = [tuple(word.folded for word in span.words) for span in spans]
    counts = Counter(keys)
    return [(1 + math.log(counts[key])) / counts[key] for key in keys]


def combine_features(spans: list[Span]) -> Features:
    """Sums the features of `spans` and scales the result to unit length."""
    totals: Features = defaultdict(float)
    for span in spans:
        for name, weight in span.features.items():
            totals[name] += weight
    length = math.hypot(*totals.values())
    return {name: weight / length for name, weight in totals.items()}


def _create_word_span(word: Word) -> Span:
    padded = f"<{word.folded}>"
    ngrams = [
        padded[index : index + size]
        for size in CHARACTER_NGRAM_SIZES
        for index in range(len(padded) - size + 1)
    ]
    weight = word.specificity_weight * word.context_weight
    # The n-grams of every word have the same norm, so a long word does not outvote a short one.
    features = dict.fromkeys(ngrams, weight * CHARACTER_NGRAM_WEIGHT / math.sqrt(len(ngrams)))
    features[f"={word.folded}"] = weight * WHOLE_WORD_WEIGHT
    features[f"~{word.stem}"] = weight * STEM_WEIGHT
    return Span((word,), features)


def _create_pair_span(first: Word, second: Word, weight: float) -> Span:
    return Span((first, second), {f"{first.stem} {second.stem}": weight * first.context_weight})
