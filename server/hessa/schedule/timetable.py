"""Turns a group's weekly slots and their exceptions into dated classes."""

from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from uuid import UUID, uuid5

from sqlalchemy import bindparam, select

from hessa.database import fetch_models, get_columns, matches_any
from hessa.dates import build_instant, get_local_date, get_weekday
from hessa.schedule.models import ClassException, ClassSlot
from hessa.schedule.schemas import ClassExceptionResponse, ClassSlotResponse, DatedClass

SELECT_SLOTS = select(*get_columns(ClassSlot, ClassSlotResponse)).where(
    matches_any(ClassSlot.group_id, "group_ids")
)
SELECT_EXCEPTIONS = (
    select(*get_columns(ClassException, ClassExceptionResponse))
    .where(
        matches_any(ClassException.group_id, "group_ids"),
        ClassException.date.between(bindparam("first_date"), bindparam("last_date")),
    )
    .order_by(ClassException.date, ClassException.id)
)


def get_class_id(slot_id: UUID, day: date) -> UUID:
    """Return a stable id for one date of a weekly class."""
    return uuid5(slot_id, day.isoformat())


@dataclass
class Timetable:
    time_zone: str
    slots: list[ClassSlotResponse] = field(default_factory=list)
    exceptions: list[ClassExceptionResponse] = field(default_factory=list)

    def list_classes_on(self, day: date) -> list[DatedClass]:
        """Return the classes of day in time order, cancelled ones included."""
        exceptions = [exception for exception in self.exceptions if exception.date == day]
        cancellations_by_slot = {exception.slot_id: exception for exception in exceptions}
        weekly_classes = [
            self.build_class(
                day, slot.start_time, slot.end_time, slot.id, cancellations_by_slot.get(slot.id)
            )
            for slot in self.slots
            if slot.weekday == get_weekday(day)
        ]
        makeup_classes = [
            self.build_class(day, makeup.start_time, makeup.end_time, None, makeup)
            for makeup in exceptions
            if makeup.start_time and makeup.end_time
        ]
        return sorted(weekly_classes + makeup_classes, key=lambda item: item.start_time)

    def list_classes(self, first_date: date, day_count: int) -> list[DatedClass]:
        days = (first_date + timedelta(days=offset) for offset in range(day_count))
        return [dated_class for day in days for dated_class in self.list_classes_on(day)]

    def find_next_class(self, now: datetime) -> DatedClass | None:
        """Return the first class that takes place and has not ended by now."""
        day = get_local_date(self.time_zone, now)
        # Every slot recurs, uncancelled, within a week of the last exception.
        last_day = max([day, *(item.date for item in self.exceptions)]) + timedelta(weeks=1)
        while day <= last_day:
            for dated_class in self.list_classes_on(day):
                if dated_class.status != "cancelled" and dated_class.ends_at > now:
                    return dated_class
            day += timedelta(days=1)
        return None

    def build_class(
        self,
        day: date,
        start_time: time,
        end_time: time,
        slot_id: UUID | None,
        exception: ClassExceptionResponse | None,
    ) -> DatedClass:
        return DatedClass(
            slot_id=slot_id,
            exception_id=exception.id if exception else None,
            date=day,
            start_time=start_time,
            end_time=end_time,
            starts_at=build_instant(day, start_time, self.time_zone),
            ends_at=build_instant(day, end_time, self.time_zone),
            status=exception.type if exception else "scheduled",
            reason=exception.reason if exception else None,
        )


def load_timetables(
    time_zones_by_group: dict[UUID, str], first_date: date, last_date: date
) -> dict[UUID, Timetable]:
    """Return a timetable per group that is valid from first_date to last_date inclusive."""
    timetables = {group_id: Timetable(zone) for group_id, zone in time_zones_by_group.items()}
    parameters = {"group_ids": list(timetables), "first_date": first_date, "last_date": last_date}
    for slot in fetch_models(ClassSlotResponse, SELECT_SLOTS, group_ids=list(timetables)):
        timetables[slot.group_id].slots.append(slot)
    for exception in fetch_models(ClassExceptionResponse, SELECT_EXCEPTIONS, **parameters):
        timetables[exception.group_id].exceptions.append(exception)
    return timetables


def load_timetable(group_id: UUID, time_zone: str, first_date: date, last_date: date) -> Timetable:
    return load_timetables({group_id: time_zone}, first_date, last_date)[group_id]
