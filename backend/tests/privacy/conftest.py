from datetime import timedelta
from types import SimpleNamespace

import pytest

from dev.appointment_factory import build_appointment
from esen.clock import get_utc_now
from esen.models.appointments import AppointmentStatus
from esen.models.reports import Report, ReportReason, ReportTargetKind
from esen.models.reviews import Review
from esen.services.ratings import recompute_centre_rating
from tests.support.messages import create_message, open_thread
from tests.support.requests import PDF, create_attachment, create_offer, create_request
from tests.test_health_records import build_dose_log, build_medication, build_water_log, put_records


def create_visits(factory, patient, staff, rating):
    def create_appointment(days_ahead, status):
        starts_at = get_utc_now() + timedelta(days=days_ahead)
        return factory.save(build_appointment(patient.user, staff.service, starts_at, status))

    visit = create_appointment(-3, AppointmentStatus.COMPLETED)
    factory.save(
        Review(
            appointment_id=visit.id,
            patient_id=patient.user.id,
            centre_id=staff.centre.id,
            rating=rating,
        )
    )
    return create_appointment(3, AppointmentStatus.REQUESTED)


def create_conversation(factory, patient, staff):
    thread = open_thread(patient, staff)
    message = create_message(patient, thread, attachmentId=create_attachment(patient)["id"])
    centre_file = create_attachment(staff, PDF, "Tedavi Planı.pdf")
    reply = create_message(staff, thread, "Here is the plan.", attachmentId=centre_file["id"])
    for reporter, reported in ((patient, reply), (staff, message)):
        factory.save(
            Report(
                reporter_id=reporter.user.id,
                target_kind=ReportTargetKind.MESSAGE,
                target_id=reported["id"],
                reason=ReportReason.OTHER,
            )
        )
    return thread, centre_file


@pytest.fixture
def create_history(server, factory, staff):
    """Gives a patient at least one row in every table that can hold patient data."""

    def create(patient, rating=4):
        create_attachment(patient)
        request_file = create_attachment(patient)
        request = create_request(patient, staff, attachmentIds=[request_file["id"]])
        staff.get(f"/inbox/{request['id']}").raise_for_status()
        create_offer(staff, request)
        appointment = create_visits(factory, patient, staff, rating)
        server.run_in_transaction(recompute_centre_rating, staff.centre.id)
        thread, centre_file = create_conversation(factory, patient, staff)
        medication = build_medication()
        put_records(patient, build_water_log(), medication, build_dose_log(medication))
        server.create_client().post("/auth/code", json={"email": patient.user.email})
        return SimpleNamespace(
            request=request,
            request_file=request_file,
            appointment=appointment,
            thread=thread,
            centre_file=centre_file,
        )

    return create


@pytest.fixture
def history(create_history, patient):
    return create_history(patient)
