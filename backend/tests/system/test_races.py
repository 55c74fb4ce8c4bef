from functools import partial

from sqlalchemy import update
from sqlmodel import select

from esen.clock import get_utc_now
from esen.models.centres import Centre
from esen.models.messages import Thread
from esen.models.requests import RequestTarget
from esen.models.users import User
from tests.support.locks import hold_locks
from tests.support.messages import create_message, open_thread, post_message
from tests.support.requests import create_request, post_offer, post_request


def test_request_that_waited_for_a_consent_withdrawal_is_refused(engine, patient, staff):
    with hold_locks(engine, update(User).values(consent_at=None)) as withdrawal:
        creation = withdrawal.start_blocked_call(partial(post_request, patient, staff))

    assert creation.result().json().get("code") == "consent_required"


def test_offer_sent_during_a_suspension_is_refused(engine, patient, staff):
    request = create_request(patient, staff)

    with hold_locks(engine, update(Centre).values(suspended_at=get_utc_now())) as suspension:
        offer = suspension.start_blocked_call(partial(post_offer, staff, request))

    assert offer.result().json().get("code") == "centre_unavailable"


def test_message_and_account_deletion_do_not_deadlock(engine, patient, staff):
    thread = open_thread(patient, staff)
    create_message(staff, thread)

    with hold_locks(engine, select(Thread).with_for_update()) as holder:
        message = holder.start_blocked_call(partial(post_message, staff, thread))
        deletion = holder.start_blocked_call(partial(patient.delete, "/me"))

    assert (message.result().status_code, deletion.result().status_code) == (201, 204)


def test_opening_a_request_and_account_deletion_do_not_deadlock(engine, patient, staff):
    request = create_request(patient, staff)

    with hold_locks(engine, select(RequestTarget).with_for_update()) as holder:
        deletion = holder.start_blocked_call(partial(patient.delete, "/me"))
        opening = holder.start_blocked_call(partial(staff.get, f"/inbox/{request['id']}"))

    assert (opening.result().status_code, deletion.result().status_code) == (404, 204)
