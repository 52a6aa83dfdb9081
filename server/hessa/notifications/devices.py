from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from hessa.database import db
from hessa.dates import get_current_time
from hessa.notifications.models import Device
from hessa.notifications.schemas import DeviceRequest


def register_device(session_id: UUID, request: DeviceRequest) -> None:
    db.session.execute(
        delete(Device).where(Device.session_id == session_id, Device.token != request.token)
    )
    values = request.model_dump() | {"session_id": session_id, "updated_at": get_current_time()}
    db.session.execute(
        insert(Device).values(values).on_conflict_do_update(index_elements=["token"], set_=values)
    )


def unregister_device(session_id: UUID) -> None:
    db.session.execute(delete(Device).where(Device.session_id == session_id))
