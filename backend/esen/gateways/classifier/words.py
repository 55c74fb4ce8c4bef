"""Splits text into folded words and weighs each one."""

import re
import tomllib
from dataclasses import dataclass
from importlib.resources import files

from esen.text import fold_text

# Combining marks belong to a word: some keyboards type "ş" as "s" and U+0327.
WORD_PATTERN = re.compile(r"(?:[^\W_]|[\u0300-\u036f])+")
CLAUSE_PATTERN = re.compile(r"[^.,;:!?()\n]+")
# Turkish appends suffixes, so the first letters of a word approximate its stem.
STEM_LENGTH = 5
# A suffix also voices the stem's last consonant: "çürük" becomes "çürüğüm".
CONSONANT_DEVOICING = str.maketrans("bdg", "ptk")
UNSPECIFIC_WEIGHT = 0.6
RULED_OUT_WEIGHT = 0.25
RULED_OUT_WORD_COUNT = 3


def _load_word_lists() -> dict[str, frozenset[str]]:
    path = files("esen").joinpath("data", "word_lists.toml")
    return {
        name: frozenset(fold_text(" ".join(words_by_language.values())).split())
        for name, words_by_language in tomllib.loads(path.read_text(encoding="utf-8")).items()
    }


WORD_LISTS = _load_word_lists()


@dataclass(frozen=True, eq=False)
class Word:
    """`start` and `end` index the original text, so that a quote keeps the patient's spelling."""

    folded: str
    start: int
    end: int
    is_ruled_out: bool

    @property
    def stem(self) -> str:
        stem = self.folded[:STEM_LENGTH]
        return stem[:-1] + stem[-1:].translate(CONSONANT_DEVOICING)

    @property
    def is_content(self) -> bool:
        is_stop_word = self.folded in WORD_LISTS["stop"]
        return len(self.folded) > 1 and not self.folded.isdigit() and not is_stop_word

    @property
    def context_weight(self) -> float:
        return RULED_OUT_WEIGHT if self.is_ruled_out else 1

    @property
    def specificity_weight(self) -> float:
        return UNSPECIFIC_WEIGHT if self.folded in WORD_LISTS["unspecific"] else 1


def split_clauses(text: str) -> list[list[Word]]:
    return [_split_words(text, *clause.span()) for clause in CLAUSE_PATTERN.finditer(text)]


def _split_words(text: str, start: int, end: int) -> list[Word]:
    matches = list(WORD_PATTERN.finditer(text, start, end))
    folded_words = [fold_text(match[0]) for match in matches]
    ruled_out_indices = _find_ruled_out_indices(folded_words)
    return [
        Word(folded_words[index], match.start(), match.end(), index in ruled_out_indices)
        for index, match in enumerate(matches)
    ]


def _find_ruled_out_indices(folded_words: list[str]) -> set[int]:
    indices: set[int] = set()
    for index, word in enumerate(folded_words):
        if word in WORD_LISTS["leading_denial"]:
            indices.update(range(index + 1, index + 1 + RULED_OUT_WORD_COUNT))
        elif word in WORD_LISTS["trailing_denial"]:
            neighbours = folded_words[max(index - 1, 0) : index + 2]
            if WORD_LISTS["question_or_negation"].isdisjoint(neighbours):
                indices.update(range(index - RULED_OUT_WORD_COUNT, index))
    return indices
