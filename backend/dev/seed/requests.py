"""Requests are sent through the real services, with the transaction's clock set back."""

import tomllib
from datetime import timedelta
from itertools import cycle, islice
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from sqlmodel import col, select

from dev.factories import build_patient
from dev.sample_files import draw_dental_x_ray, encode_image
from dev.seed.accounts import PATIENT_EMAIL, STAFF_EMAILS, get_user_by_email
from esen.clock import get_utc_now
from esen.models.centres import Centre
from esen.schemas.offers import OfferCreation
from esen.schemas.requests import RequestCreation
from esen.services import attachments, inbox, offers, requests
from esen.services.request_queries import get_request
from esen.services.transaction import Transaction

RECORDS = tomllib.loads((Path(__file__).parent / "data" / "requests.toml").read_text("utf-8"))
# The third test centre has a coordinator's full inbox; the others get only the first requests.
BUSY_INBOX_SIZE = 40
SHARED_INBOX_SIZE = 4


async def seed_requests(transaction: Transaction) -> None:
    now = get_utc_now()
    patient = await get_user_by_email(transaction, PATIENT_EMAIL)
    for record in RECORDS["patient_requests"]:
        transaction.now = now - timedelta(hours=record["hours_ago"])
        await _seed_patient_request(transaction, patient.id, record)
    dental_ids = await _list_centre_ids(transaction, "dental")
    for index, record in enumerate(islice(cycle(RECORDS["inbox_patients"]), BUSY_INBOX_SIZE)):
        is_shared = index < SHARED_INBOX_SIZE
        transaction.now = now - timedelta(
            minutes=12, hours=index**4 * 3 if is_shared else index * 8
        )
        centre_ids = dental_ids[:3] if is_shared else dental_ids[2:3]
        sender = build_patient(email=f"sender{index}@esen.test", **{"birth_year": None} | record)
        await transaction.insert(sender)
        request = record | {"area_id": "dental", "has_files": index == 0}
        await _send_request(transaction, sender.id, request, centre_ids)
    transaction.now = now
    await requests.expire_requests(transaction)


async def _seed_patient_request(
    transaction: Transaction, patient_id: UUID, record: dict[str, Any]
) -> None:
    centre_ids = (await _list_centre_ids(transaction, record["area_id"]))[: record["centre_count"]]
    request_id = await _send_request(transaction, patient_id, record, centre_ids)
    for offer in record.get("offers", []):
        transaction.now += timedelta(minutes=95)
        centre_id = centre_ids[offer["centre"]]
        price_min, price_max = offer["prices"]
        defaults = {"client_id": uuid4(), "currency": "TRY", "days_valid": 12 - offer["centre"] * 2}
        creation = OfferCreation(price_min=price_min, price_max=price_max, **defaults | offer)
        await inbox.open_inbox_request(transaction, centre_id, request_id)
        await offers.send_offer(transaction, centre_id, request_id, creation)
    if record.get("is_accepted"):
        detail = await get_request(transaction, patient_id, request_id)
        await offers.accept_offer(transaction, patient_id, detail.offers[0].id)


async def _send_request(
    transaction: Transaction, patient_id: UUID, record: dict[str, Any], centre_ids: list[UUID]
) -> UUID:
    attachment_ids = []
    if record.get("has_files"):
        for file_name, image_format in (("x-ray.jpg", "JPEG"), ("Diş Röntgeni.pdf", "PDF")):
            content = encode_image(draw_dental_x_ray(), image_format)
            upload = await attachments.create_attachment(
                transaction, patient_id, file_name, content
            )
            attachment_ids.append(upload.id)
    creation = RequestCreation(
        client_id=uuid4(),
        complaint=record["complaint"],
        area_id=record["area_id"],
        attachment_ids=attachment_ids,
        centre_ids=centre_ids,
    )
    return await requests.create_request(transaction, patient_id, creation)


async def _list_centre_ids(transaction: Transaction, area_id: str) -> list[UUID]:
    """The area's centres: those of the test logins first, then those in İstanbul."""
    login_ids = [(await get_user_by_email(transaction, email)).centre_id for email in STAFF_EMAILS]
    centre_ids = await transaction.session.exec(
        select(Centre.id)
        .where(col(Centre.area_ids).contains([area_id]))
        .order_by(*(col(Centre.id) != id_ for id_ in login_ids))
        .order_by(col(Centre.city) != "İstanbul", Centre.name)
    )
    return list(centre_ids)
