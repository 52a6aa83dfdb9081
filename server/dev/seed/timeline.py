from collections.abc import Callable
from datetime import date, datetime, time, timedelta

import time_machine

from hessa.dates import build_instant, get_local_date

TIME_ZONE = "Africa/Cairo"


class Timeline:
    """Replays actions in time order, each with the clock set to its instant.

    The server therefore stamps records, attempts and notifications as it would have at the time.
    """

    def __init__(self, now: datetime) -> None:
        self.now = now
        self.today = get_local_date(TIME_ZONE, now)
        self.actions: list[tuple[datetime, Callable[[], object]]] = []

    def get_month_start(self, month_offset: int) -> date:
        year, month_index = divmod(self.today.year * 12 + self.today.month - 1 + month_offset, 12)
        return date(year, month_index + 1, 1)

    def get_instant(self, day_offset: int, local_time: time) -> datetime:
        return build_instant(self.today + timedelta(days=day_offset), local_time, TIME_ZONE)

    def add_action(self, instant: datetime, action: Callable[[], object]) -> None:
        """An action whose instant is still in the future is dropped."""
        if instant <= self.now:
            self.actions.append((instant, action))

    def run_actions(self) -> None:
        for instant, action in sorted(self.actions, key=lambda entry: entry[0]):
            with time_machine.travel(instant):
                action()
