"""The clock and calendar arithmetic. A month is a YYYY-MM string, which sorts by time."""

import calendar
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

SATURDAY = 6


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(time_zone: str, instant: datetime | None = None) -> date:
    """Return the date in time_zone at instant, which defaults to now."""
    return (instant or get_current_time()).astimezone(ZoneInfo(time_zone)).date()


def build_instant(local_date: date, local_time: time, time_zone: str) -> datetime:
    return datetime.combine(local_date, local_time, ZoneInfo(time_zone)).astimezone(UTC)


def format_month(day: date) -> str:
    return day.isoformat()[:7]


def get_month_range(month: str) -> tuple[date, date]:
    """Return the first and the last date of month."""
    first_date = date.fromisoformat(f"{month}-01")
    _, day_count = calendar.monthrange(first_date.year, first_date.month)
    return first_date, first_date.replace(day=day_count)


def get_weekday(day: date) -> int:
    """Return 0 for Sunday to 6 for Saturday."""
    return day.isoweekday() % 7


def get_week_start(day: date) -> date:
    """Return the Saturday on or before day."""
    return day - timedelta(days=(get_weekday(day) - SATURDAY) % 7)
