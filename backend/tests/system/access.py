"""The status that each kind of outsider gets from a call that names the scenario's rows."""

from typing import NamedTuple

# Any 2xx status. A separate test checks that the body has none of the patient's content.
OK = 200


class Access(NamedTuple):
    # The scenario's client for which the call succeeds.
    owner: str
    another_patient: int
    untargeted_centre: int
    revoked_centre: int
    anonymous: int = 401
    removed_staff: int = 401


OUTSIDERS = Access._fields[1:]

PUBLIC = Access("patient", OK, OK, OK, anonymous=OK, removed_staff=OK)
ANY_USER = Access("patient", OK, OK, OK)
ANY_PATIENT = Access("patient", OK, 403, 403)
ANY_STAFF = Access("staff", 403, OK, OK)
OWN_PATIENT = Access("patient", 404, 403, 403)
OWN_CENTRE = Access("staff", 403, 404, 404)
PARTICIPANTS = Access("patient", 404, 404, 404)
# An id in the body or query that the caller cannot use is a conflict, as a missing one is.
OWN_PATIENT_REFERENCE = Access("patient", 409, 403, 403)
