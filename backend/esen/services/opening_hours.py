"""A centre's weekly hours and closed dates, resolved to UTC instants."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Any, NamedTuple, Self
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)
# A centre that stays open for this long has no closing time to show.
CLOSING_TIME_HORIZON = timedelta(days=7)


class Period(NamedTuple):
    """A half-open interval of UTC instants."""

    starts_at: datetime
    ends_at: datetime


class OpenState(NamedTuple):
    is_open: bool
    # In the centre's time zone: the closing time while open, otherwise the next opening time.
    # None if the state does not change within `CLOSING_TIME_HORIZON`.
    changes_at: datetime | None


@dataclass(frozen=True)
class OpeningHours:
    time_zone: ZoneInfo
    intervals_by_weekday: Mapping[str, Sequence[Mapping[str, str]]]
    closed_dates: frozenset[date]

    @classmethod
    def from_row(cls, centre: Mapping[str, Any]) -> Self:
        """`centre` has the columns `time_zone`, `hours` and `closed_dates`."""
        closed_dates = frozenset(centre["closed_dates"])
        return cls(ZoneInfo(centre["time_zone"]), centre["hours"], closed_dates)

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.time_zone).date()

    def is_open_on(self, day: date) -> bool:
        return bool(self._get_intervals(day))

    def iterate_periods(self, window: Period) -> Iterator[Period]:
        """Yields, in order and unclipped, the opening periods that overlap `window`."""
        # An interval of the previous day can run past midnight.
        day = self.get_local_date(window.starts_at) - ONE_DAY
        last_day = self.get_local_date(window.ends_at)
        while day <= last_day:
            periods = (self._resolve_interval(day, item) for item in self._get_intervals(day))
            for period in sorted(periods):
                if period.ends_at > window.starts_at and period.starts_at < window.ends_at:
                    yield period
            day += ONE_DAY

    def get_open_state(self, now: datetime) -> OpenState:
        horizon = now + CLOSING_TIME_HORIZON
        periods = self.iterate_periods(Period(now, horizon))
        first_period = next(periods, None)
        if first_period is None:
            return OpenState(False, None)
        if first_period.starts_at > now:
            return OpenState(False, first_period.starts_at.astimezone(self.time_zone))
        closes_at = first_period.ends_at
        for period in periods:
            if period.starts_at > closes_at:
                break
            closes_at = period.ends_at
        if closes_at >= horizon:
            return OpenState(True, None)
        return OpenState(True, closes_at.astimezone(self.time_zone))

    def _get_intervals(self, day: date) -> Sequence[Mapping[str, str]]:
        if day in self.closed_dates:
            return ()
        return self.intervals_by_weekday.get(str(day.isoweekday() % 7), ())

    def _resolve_interval(self, day: date, interval: Mapping[str, str]) -> Period:
        opens, closes = _parse_offset(interval["open"]), _parse_offset(interval["close"])
        if closes <= opens:
            closes = ONE_DAY if day + ONE_DAY in self.closed_dates else closes + ONE_DAY
        # Adding to an aware datetime moves the wall clock, so the hours hold across DST changes.
        midnight = datetime.combine(day, time.min, self.time_zone)
        return Period((midnight + opens).astimezone(UTC), (midnight + closes).astimezone(UTC))


def _parse_offset(clock_time: str) -> timedelta:
    """Parses "HH:mm", including "24:00", as an offset from midnight."""
    hours, minutes = clock_time.split(":")
    return timedelta(hours=int(hours), minutes=int(minutes))
