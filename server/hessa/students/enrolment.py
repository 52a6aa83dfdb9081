from dataclasses import dataclass
from datetime import date
from uuid import UUID

from hessa.dates import get_local_date


@dataclass(frozen=True, slots=True)
class Enrolment:
    """A student that the current session may see, with the teacher settings that reads need."""

    id: UUID
    full_name: str
    group_id: UUID
    access_version: int
    teacher_id: UUID
    teacher_name: str
    subject: str
    currency: str
    time_zone: str
    show_answer_keys: bool

    def get_today(self) -> date:
        return get_local_date(self.time_zone)
