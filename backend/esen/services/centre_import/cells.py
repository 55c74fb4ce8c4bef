"""Parsers for cell text as people type it. Each raises `ValueError` with the expected form."""

import re
from decimal import Decimal

from esen.models.centres import Currency
from esen.schemas.centre_editing import OpeningInterval
from esen.services.centre_import.sheet import fold_label

CURRENCY_MARKS = {
    Currency.TRY: ("try", "tl", "₺"),
    Currency.EUR: ("euro", "eur", "€"),
    Currency.USD: ("usd", "$"),
}
CLOSED_LABELS = ("", "closed", "kapali")
# Turkey's extent. A value outside it is usually a swapped pair or a lost decimal comma.
LATITUDE_RANGE = (35, 43)
LONGITUDE_RANGE = (25, 45)

CLOCK_TIME = r"([0-9]{1,2})(?:[:.]([0-9]{2}))?"
INTERVAL_PATTERN = re.compile(rf"{CLOCK_TIME} ?[-–—] ?{CLOCK_TIME}")
# A price has at most two decimals, so a separator before three digits is a group separator.
PRICE_PATTERN = re.compile(
    r"(?P<integer>[0-9]+|[1-9][0-9]{0,2}(?P<group>[., '’])[0-9]{3}(?:(?P=group)[0-9]{3})*)"
    r"(?:(?!(?P=group))[.,](?P<fraction>[0-9]{1,2}))?"
)


def parse_currency(text: str) -> Currency:
    for currency, marks in CURRENCY_MARKS.items():
        if (text.lower() or "try") in marks:
            return currency
    raise ValueError("expected TRY, EUR or USD")


def parse_price(text: str, currency: Currency) -> Decimal | None:
    if not text:
        return None
    amount = text.lower()
    for mark in CURRENCY_MARKS[currency]:
        amount = amount.removeprefix(mark).removesuffix(mark)
    match = PRICE_PATTERN.fullmatch(amount.strip())
    if match is None:
        raise ValueError(f"expected an amount in {currency}, such as 1.250,50")
    digits = re.sub(r"\D", "", match["integer"])
    return Decimal(f"{digits}.{(match['fraction'] or '').ljust(2, '0')}")


def parse_minutes(text: str) -> int:
    match = re.fullmatch(r"([0-9]+)(?:[.,]00?)? ?(?:dk|dakika|min|minutes)?\.?", text.lower())
    if match is None:
        raise ValueError("expected a whole number of minutes")
    return int(match[1])


def parse_degrees(text: str, bounds: tuple[int, int]) -> float:
    is_number = re.fullmatch(r"[0-9]+([.,][0-9]+)?", text)
    if not is_number or not bounds[0] <= (degrees := float(text.replace(",", "."))) <= bounds[1]:
        raise ValueError(f"expected decimal degrees from {bounds[0]} to {bounds[1]}")
    return degrees


def parse_intervals(text: str) -> list[OpeningInterval]:
    if fold_label(text) in CLOSED_LABELS:
        return []
    if INTERVAL_PATTERN.sub("", text).strip(" ,;/"):
        raise ValueError("expected hours such as 09:00-12:30, 13:30-18:00, or 'closed'")
    return [
        OpeningInterval(open=_format_time(*groups[:2]), close=_format_time(*groups[2:]))
        for groups in INTERVAL_PATTERN.findall(text)
    ]


def _format_time(hours: str, minutes: str) -> str:
    return f"{hours:0>2}:{minutes or '00'}"
