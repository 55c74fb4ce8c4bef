import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

from dev.factories import build_patient
from dev.sample_files import create_silent_m4a, draw_dental_x_ray, encode_image
from dev.seed.accounts import PATIENT_EMAIL, STAFF_EMAILS, get_user_by_email
from esen.clock import get_utc_now
from esen.models.messages import Message, Thread
from esen.models.users import User
from esen.services.attachments import create_attachment
from esen.services.transaction import Transaction

RECORDS = tomllib.loads((Path(__file__).parent / "data" / "messages.toml").read_text("utf-8"))
SAMPLE_FILES = {
    "panoramic-xray.pdf": lambda: encode_image(draw_dental_x_ray(), "PDF"),
    "x-ray.jpg": lambda: encode_image(draw_dental_x_ray()),
    "voice.m4a": lambda: create_silent_m4a(30),
}


async def seed_messages(transaction: Transaction) -> None:
    for record in RECORDS["threads"]:
        staff = await get_user_by_email(transaction, STAFF_EMAILS[record["centre"]])
        if "patient" in record:
            patient = build_patient(**record["patient"])
            await transaction.insert(patient)
        else:
            patient = await get_user_by_email(transaction, PATIENT_EMAIL)
        await _seed_thread(transaction, patient, staff, record)


async def _seed_thread(
    transaction: Transaction, patient: User, staff: User, record: dict[str, Any]
) -> None:
    assert staff.centre_id is not None
    thread = Thread(patient_id=patient.id, centre_id=staff.centre_id)
    await transaction.insert(thread)
    read_count = len(record["messages"]) - record["unread_count"]
    for index, (minutes_ago, role, content) in enumerate(record["messages"]):
        sender = patient if role == "patient" else staff
        thread.last_message_at = sent_at = get_utc_now() - timedelta(minutes=minutes_ago)
        message = Message(
            client_id=uuid4(),
            thread_id=thread.id,
            sender_id=sender.id,
            body=None if content in SAMPLE_FILES else content,
            sent_at=sent_at,
            read_at=sent_at if index < read_count else None,
        )
        await transaction.insert(message)
        if content in SAMPLE_FILES:
            file_bytes = SAMPLE_FILES[content]()
            attachment = await create_attachment(transaction, sender.id, content, file_bytes)
            attachment.message_id = message.id
        thread.centre_unread_count += message.read_at is None and sender is patient
        thread.patient_unread_count += message.read_at is None and sender is staff
