"""Numbered rows for every list of one patient and one centre, for the app's benchmark."""

from datetime import timedelta
from uuid import UUID, uuid4

from dev.appointment_factory import build_appointment
from dev.factories import build_centre, build_service, build_staff_user
from esen.models.centres import Centre
from esen.models.messages import Message, Thread
from esen.models.requests import QuoteRequest, RequestTarget
from esen.models.users import User
from esen.services.transaction import Transaction


async def insert_requests(
    transaction: Transaction, patient: User, centre_id: UUID, row_count: int
) -> None:
    expires_at = transaction.now + timedelta(days=13)
    requests = [
        QuoteRequest(
            client_id=uuid4(),
            patient_id=patient.id,
            complaint=f"Complaint {index}: my back tooth broke and it aches with cold drinks.",
            area_id="dental",
            centre_count=1,
            expires_at=expires_at,
        )
        for index in range(row_count)
    ]
    await transaction.insert(*requests)
    await transaction.insert(
        *(
            RequestTarget(request_id=request.id, centre_id=centre_id, access_ends_at=expires_at)
            for request in requests
        )
    )


async def insert_booked_centres(
    transaction: Transaction, patient: User, row_count: int
) -> list[Centre]:
    """Listed centres in the patient's city, each with one upcoming appointment of the patient."""
    centres = [
        build_centre(name=f"Centre {index}", city=patient.city) for index in range(row_count)
    ]
    services = [
        build_service(centre, name=f"Service {index}") for index, centre in enumerate(centres)
    ]
    await transaction.insert(*centres)
    await transaction.insert(*services, *map(build_staff_user, centres))
    await transaction.insert(
        *(
            build_appointment(patient, service, transaction.now + timedelta(days=2, hours=index))
            for index, service in enumerate(services)
        )
    )
    return centres


async def insert_threads(
    transaction: Transaction, patient: User, centres: list[Centre], message_count: int
) -> UUID:
    """Returns the id of the thread that has `message_count` messages. The others have one."""
    now = transaction.now
    threads = [
        Thread(patient_id=patient.id, centre_id=centre.id, last_message_at=now)
        for centre in centres
    ]
    long_thread, *short_threads = threads

    def build_message(thread: Thread, label: str, index: int) -> Message:
        return Message(
            client_id=uuid4(),
            thread_id=thread.id,
            sender_id=patient.id,
            body=f"{label} {index}: is there parking near the entrance?",
            sent_at=now - timedelta(minutes=index),
            read_at=now,
        )

    await transaction.insert(*threads)
    await transaction.insert(
        *(build_message(long_thread, "Message", index) for index in range(message_count)),
        *(build_message(thread, "Preview", index) for index, thread in enumerate(short_threads)),
    )
    return long_thread.id
