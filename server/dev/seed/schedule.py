from datetime import date, time, timedelta
from functools import partial

from dev.seed.client import ApiClient
from dev.seed.course import HISTORY_MONTHS, Cancellation, Course, MonthlyLimit, Slot
from dev.seed.timeline import TIME_ZONE, Timeline
from hessa.dates import build_instant, get_weekday

SlotsByWeekday = dict[int, tuple[str, Slot]]
DatedClass = tuple[date, Slot]


def create_slots(teacher: ApiClient, group_id: str, slots: list[Slot]) -> SlotsByWeekday:
    """Return the id and the slot of each weekday's first class, at which attendance is taken."""
    slots_by_weekday: SlotsByWeekday = {}
    for slot in slots:
        body = {
            "groupId": group_id,
            "weekday": slot.weekday,
            "startTime": slot.start_time.isoformat("minutes"),
            "endTime": slot.end_time.isoformat("minutes"),
        }
        slots_by_weekday.setdefault(slot.weekday, (teacher.create_record("slots", body), slot))
    return slots_by_weekday


def cancel_class(teacher: ApiClient, slots: SlotsByWeekday, day: date, reason: str) -> None:
    slot_id, _ = slots[get_weekday(day)]
    body = {"type": "cancelled", "slotId": slot_id, "date": day.isoformat(), "reason": reason}
    teacher.create_record("class-exceptions", body)


def add_upcoming_changes(
    timeline: Timeline,
    teacher: ApiClient,
    group_id: str,
    slots: SlotsByWeekday,
    cancellation: Cancellation,
) -> None:
    days_until_class = (cancellation.weekday - get_weekday(timeline.today) - 1) % 7 + 1
    day = timeline.today + timedelta(days=days_until_class)
    makeup = {
        "type": "makeup",
        "groupId": group_id,
        "date": (day + timedelta(days=2)).isoformat(),
        "startTime": "14:00",
        "endTime": "15:30",
        "reason": cancellation.makeup_reason,
    }
    instant = timeline.now - timedelta(hours=1)
    timeline.add_action(instant, partial(cancel_class, teacher, slots, day, cancellation.reason))
    timeline.add_action(instant, partial(teacher.create_record, "class-exceptions", makeup))


def add_monthly_break(
    timeline: Timeline,
    teacher: ApiClient,
    slots: SlotsByWeekday,
    days: list[date],
    limit: MonthlyLimit,
) -> list[date]:
    """Cancel the days beyond the limit, each on the morning before, and return the others."""
    for day in days[limit.class_count :]:
        instant = build_instant(day - timedelta(days=1), time(9, 30), TIME_ZONE)
        timeline.add_action(instant, partial(cancel_class, teacher, slots, day, limit.reason))
    return days[: limit.class_count]


def list_class_days(timeline: Timeline, slots: SlotsByWeekday, month_offset: int) -> list[date]:
    first_day = timeline.get_month_start(month_offset)
    day_count = (timeline.get_month_start(month_offset + 1) - first_day).days
    days = (first_day + timedelta(days=index) for index in range(day_count))
    return [day for day in days if get_weekday(day) in slots and day <= timeline.today]


def add_schedule(
    timeline: Timeline, teacher: ApiClient, group_id: str, course: Course
) -> list[list[DatedClass]]:
    """Return the classes up to today, as one list for each of HISTORY_MONTHS."""
    slots = create_slots(teacher, group_id, course.slots)
    if course.cancellation:
        add_upcoming_changes(timeline, teacher, group_id, slots, course.cancellation)
    classes_by_month = []
    for month_offset in HISTORY_MONTHS:
        days = list_class_days(timeline, slots, month_offset)
        if course.monthly_limit and month_offset < 0:
            days = add_monthly_break(timeline, teacher, slots, days, course.monthly_limit)
        classes_by_month.append([(day, slots[get_weekday(day)][1]) for day in days])
    return classes_by_month
