from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

CHANNEL = "esen_events"

NOTIFY = select(func.pg_notify(CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text)))))


class Broadcast(BaseModel):
    """A NOTIFY payload for the sockets of one user, centre or session, in every process."""

    recipient_id: UUID
    # None closes the sockets; a client that is still authorised reconnects.
    frame: str | None
