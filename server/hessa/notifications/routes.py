from uuid import UUID

from hessa.auth.guards import create_app_blueprint, get_current_session
from hessa.notifications import devices, inbox
from hessa.notifications.schemas import (
    DeviceRequest,
    InboxQuery,
    InboxResponse,
    ReadAllRequest,
    ReadQuery,
)

blueprint = create_app_blueprint("notifications")


@blueprint.get("/notifications")
@blueprint.input(InboxQuery, location="query")
@blueprint.output(InboxResponse)
def list_notifications(query_data: InboxQuery) -> InboxResponse:
    """List the inbox in the language of the Accept-Language header."""
    return inbox.get_inbox(get_current_session(), query_data)


@blueprint.post("/notifications/<uuid:notification_id>/read")
@blueprint.input(ReadQuery, location="query")
@blueprint.output({}, status_code=204)
def read_notification(notification_id: UUID, query_data: ReadQuery) -> None:
    inbox.read_notification(get_current_session(), notification_id, query_data.through)


@blueprint.post("/notifications/read-all")
@blueprint.input(ReadAllRequest)
@blueprint.output({}, status_code=204)
def read_all_notifications(json_data: ReadAllRequest) -> None:
    inbox.read_all_notifications(get_current_session(), json_data.through)


@blueprint.put("/devices")
@blueprint.input(DeviceRequest)
@blueprint.output({}, status_code=204)
def register_device(json_data: DeviceRequest) -> None:
    """Make this token the session's only device, taking it over from any other session."""
    devices.register_device(get_current_session().id, json_data)


@blueprint.delete("/devices")
@blueprint.output({}, status_code=204)
def unregister_device() -> None:
    """End the session's pushes. A token that another session has taken over is unaffected."""
    devices.unregister_device(get_current_session().id)
