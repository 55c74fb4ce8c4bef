"""Finds the patient's own words that support an area."""

from collections.abc import Iterable, Sequence

from esen.gateways.classifier.features import Span
from esen.gateways.classifier.words import Word

MAX_QUOTE_COUNT = 2
MAX_QUOTE_LENGTH = 40
# A second quote must score at least this share of the first.
MIN_RELATIVE_SCORE = 0.35

Quote = tuple[Word, ...]


def select_quotes(text: str, spans: Sequence[Span], scores: Iterable[float]) -> list[str]:
    """Returns the best distinct excerpts of `text` in reading order. `scores` match `spans`."""
    candidates = _score_candidates(text, spans, scores)
    best, *others = sorted(candidates, key=lambda quote: -candidates[quote])
    selected = [best]
    for quote in others:
        if candidates[quote] < candidates[best] * MIN_RELATIVE_SCORE:
            break
        quoted_stems = {word.stem for other in selected for word in other}
        if not any(word.stem in quoted_stems for word in quote):
            selected.append(quote)
    in_reading_order = sorted(selected[:MAX_QUOTE_COUNT], key=lambda quote: quote[0].start)
    return [_get_excerpt(text, quote)[:MAX_QUOTE_LENGTH] for quote in in_reading_order]


def _score_candidates(
    text: str, spans: Sequence[Span], scores: Iterable[float]
) -> dict[Quote, float]:
    """Scores each content word, and each phrase that supports the area as a pair."""
    span_scores = {span.words: score for span, score in zip(spans, scores, strict=True)}
    candidates: dict[Quote, float] = {
        words: score for words, score in span_scores.items() if len(words) == 1
    }
    for words, score in span_scores.items():
        if score > 0 and _is_phrase(text, words):
            candidates[words] = score + sum(max(span_scores[(word,)], 0) for word in words)
    return candidates


def _is_phrase(text: str, words: Quote) -> bool:
    return (
        len(words) > 1
        and all(word.is_content for word in words)
        and len(_get_excerpt(text, words)) <= MAX_QUOTE_LENGTH
    )


def _get_excerpt(text: str, quote: Quote) -> str:
    return text[quote[0].start : quote[-1].end]
