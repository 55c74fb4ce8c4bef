from typing import Literal

from fastapi import APIRouter, Request

from esen.errors import ServiceUnavailableError
from esen.schemas.base import Schema

router = APIRouter(tags=["operations"])


class Readiness(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_readiness(request: Request) -> Readiness:
    # The listener's heartbeat is a query every two seconds, so it reflects database availability.
    if not request.app.state.hub.is_listening.is_set():
        raise ServiceUnavailableError("PostgreSQL is unreachable")
    return Readiness()
