"""Turns text into words and weighted n-gram features."""

import math
import re
import tomllib
import unicodedata
from collections import defaultdict
from dataclasses import dataclass
from importlib.resources import files
from itertools import pairwise

Features = dict[str, float]

# Combining marks belong to a word: some keyboards type "ş" as "s" and U+0327.
WORD_PATTERN = re.compile(r"(?:[^\W_]|[\u0300-\u036f])+")
CHARACTER_NGRAM_SIZES = (3, 4, 5)
# Turkish appends suffixes, so the first letters of a word approximate its stem.
STEM_LENGTH = 5
WHOLE_WORD_WEIGHT = 0.6
STEM_WEIGHT = 0.6
CHARACTER_NGRAM_WEIGHT = 0.8
BIGRAM_WEIGHT = 0.5


def fold_text(text: str) -> str:
    """Removes case and diacritics, and maps Turkish İ, I and ı to i."""
    decomposed = unicodedata.normalize("NFKD", text.replace("ı", "i")).casefold()
    return "".join(letter for letter in decomposed if not unicodedata.combining(letter))


def _load_stop_words() -> frozenset[str]:
    path = files("esen").joinpath("data", "stop_words.toml")
    word_lists = tomllib.loads(path.read_text(encoding="utf-8"))
    return frozenset(fold_text(" ".join(word_lists.values())).split())


STOP_WORDS = _load_stop_words()


@dataclass(frozen=True)
class Word:
    """`start` and `end` index the original text, so that a quote keeps the patient's spelling."""

    folded: str
    start: int
    end: int

    @property
    def stem(self) -> str:
        return self.folded[:STEM_LENGTH]

    @property
    def is_content(self) -> bool:
        return len(self.folded) > 1 and not self.folded.isdigit() and self.folded not in STOP_WORDS


@dataclass(frozen=True)
class Span:
    """One word, or a pair of words."""

    words: tuple[Word, ...]
    features: Features


def extract_spans(text: str) -> list[Span]:
    """Returns each content word, then each pair of neighbours that contains a content word.

    Stop words between two content words are skipped: "ringing in my ears" has the pair
    "ringing ears".
    """
    words = [Word(fold_text(match[0]), *match.span()) for match in WORD_PATTERN.finditer(text)]
    content_words = [word for word in words if word.is_content]
    pairs = [
        *pairwise(content_words),
        *(pair for pair in pairwise(words) if pair[0].is_content != pair[1].is_content),
    ]
    return [
        *(Span((word,), _describe_word(word)) for word in content_words),
        *(Span(pair, {f"{pair[0].stem} {pair[1].stem}": BIGRAM_WEIGHT}) for pair in pairs),
    ]


def combine_features(spans: list[Span]) -> Features:
    """Sums the features of `spans` and scales the result to unit length."""
    totals: Features = defaultdict(float)
    for span in spans:
        for name, weight in span.features.items():
            totals[name] += weight
    length = math.hypot(*totals.values())
    return {name: weight / length for name, weight in totals.items()}


def _describe_word(word: Word) -> Features:
    padded = f"<{word.folded}>"
    ngrams = {
        padded[index : index + size]
        for size in CHARACTER_NGRAM_SIZES
        for index in range(len(padded) - size + 1)
    }
    # Every word has the same total weight, so a long word does not outvote a short one.
    features = dict.fromkeys(ngrams, CHARACTER_NGRAM_WEIGHT / math.sqrt(len(ngrams)))
    return features | {f"={word.folded}": WHOLE_WORD_WEIGHT, f"~{word.stem}": STEM_WEIGHT}
