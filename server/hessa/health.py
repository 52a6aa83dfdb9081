from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from hessa.database import db
from hessa.errors import UnavailableError
from hessa.extensions import limiter
from hessa.schemas import ResponseModel

blueprint = APIBlueprint("health", __name__, url_prefix="/health")


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"


@blueprint.get("/live")
@blueprint.output(HealthResponse)
def check_liveness() -> HealthResponse:
    """Answer without touching PostgreSQL or Redis."""
    return HealthResponse()


@blueprint.get("/ready")
@blueprint.output(HealthResponse)
def check_readiness() -> HealthResponse:
    """Answer 503 unless both PostgreSQL and Redis respond."""
    db.session.execute(select(1))
    if not limiter.storage.check():
        raise UnavailableError("Redis", "REDIS_URL")
    return HealthResponse()
