"""Completes a page of search results, with a number of queries that is independent of its size."""

import math

from sqlalchemy import Text, Uuid, any_, bindparam, func, or_, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col

from esen.clock import get_utc_now
from esen.gateways.database import Queryable, Row
from esen.models.centres import Centre, CentrePhoto, Service
from esen.schemas.centres import CentreCard, CentreTime, StartingPrice
from esen.services.availability import find_next_free_slots
from esen.services.centre_photos import get_photo_url

EARTH_DIAMETER_KM = 12_742

AREA_ID = bindparam("area_id", type_=Text)
WORD_PATTERN = func.unnest(bindparam("word_patterns", type_=ARRAY(Text))).column_valued()
MATCHED_WORD_COUNT = (
    select(func.count())
    .where(func.fold_text(Service.name).like(WORD_PATTERN))
    .correlate(Service)
    .scalar_subquery()
)
FEATURED_SERVICE = (
    select(col(Service.name), col(Service.price_min), col(Service.currency))
    .where(
        col(Service.centre_id) == Centre.id,
        col(Service.archived_at).is_(None),
        or_(AREA_ID.is_(None), col(Service.area_id) == AREA_ID),
    )
    # A free consultation would understate the price, and amounts compare only within a currency.
    .order_by(
        MATCHED_WORD_COUNT.desc(),
        (col(Service.price_min) > 0).desc().nulls_last(),
        col(Service.currency),
        col(Service.price_min),
        col(Service.id),
    )
    .limit(1)
    .lateral()
)
COVER_PHOTO_ID = (
    select(col(CentrePhoto.id))
    .where(col(CentrePhoto.centre_id) == Centre.id)
    .order_by(col(CentrePhoto.position))
    .limit(1)
    .scalar_subquery()
)
CARD_DETAILS = (
    select(
        col(Centre.id),
        COVER_PHOTO_ID.label("cover_photo_id"),
        FEATURED_SERVICE.c.name.label("service_name"),
        FEATURED_SERVICE.c.price_min.label("amount"),
        FEATURED_SERVICE.c.currency,
    )
    .outerjoin_from(Centre, FEATURED_SERVICE, true())
    .where(col(Centre.id) == any_(bindparam("centre_ids", type_=ARRAY(Uuid))))
)


async def build_centre_cards(
    database: Queryable, centres: list[Row], area_id: str | None, word_patterns: list[str]
) -> list[CentreCard]:
    """Each of `centres` has the fields of `CentreSummary`, and `chord_km`."""
    if not centres:
        return []
    now = get_utc_now()
    centre_ids = [centre["id"] for centre in centres]
    detail_rows = await database.fetch_all(
        CARD_DETAILS, centre_ids=centre_ids, area_id=area_id, word_patterns=word_patterns
    )
    details_by_centre = {row["id"]: row for row in detail_rows}
    next_slots = await find_next_free_slots(database, centre_ids, now, area_id)

    def build_card(centre: Row) -> CentreCard:
        details, next_slot = details_by_centre[centre["id"]], next_slots.get(centre["id"])
        return CentreCard(
            **centre,
            distance_km=_convert_chord_to_arc(centre["chord_km"]),
            cover_photo_url=details["cover_photo_id"] and get_photo_url(details["cover_photo_id"]),
            starting_price=StartingPrice(**details) if details["service_name"] else None,
            next_slot=CentreTime.from_datetime(next_slot, now) if next_slot else None,
        )

    return [build_card(centre) for centre in centres]


def _convert_chord_to_arc(chord_km: float | None) -> float | None:
    if chord_km is None:
        return None
    return round(EARTH_DIAMETER_KM * math.asin(min(chord_km / EARTH_DIAMETER_KM, 1)), 1)
