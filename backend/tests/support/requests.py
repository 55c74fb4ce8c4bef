from uuid import uuid4

from PIL import Image

from dev.sample_files import encode_image

COMPLAINT = "My lower back tooth broke and it aches with cold drinks."
JPEG = encode_image(Image.new("RGB", (40, 20), "teal"))
PDF = encode_image(Image.new("RGB", (40, 20), "white"), "PDF")


def post_request(patient, *staff_clients, **overrides):
    body = {
        "clientId": str(uuid4()),
        "complaint": COMPLAINT,
        "areaId": "dental",
        "centreIds": [str(staff.centre.id) for staff in staff_clients],
    }
    return patient.post("/requests", json=body | overrides)


def create_request(patient, *staff_clients, **overrides):
    return post_request(patient, *staff_clients, **overrides).raise_for_status().json()


def post_offer(staff, request, **overrides):
    body = {
        "clientId": str(uuid4()),
        "priceMin": "9500",
        "priceMax": "12000",
        "currency": "TRY",
        "daysValid": 7,
        "note": "Zirconia crown, two visits.",
    }
    return staff.post(f"/inbox/{request['id']}/offers", json=body | overrides)


def create_offer(staff, request, **overrides):
    return post_offer(staff, request, **overrides).raise_for_status().json()["offer"]


def accept_offer(patient, offer):
    return patient.post(f"/offers/{offer['id']}/accept")


def get_request(patient, request):
    return patient.get(f"/requests/{request['id']}").raise_for_status().json()


def post_attachment(client, content=JPEG, file_name="photo.jpg"):
    return client.post("/attachments", files={"file": content}, data={"fileName": file_name})


def create_attachment(client, content=JPEG, file_name="photo.jpg"):
    return post_attachment(client, content, file_name).raise_for_status().json()


def get_link(client, attachment):
    return client.get(f"/attachments/{attachment['id']}/link")


def download_attachment(client, attachment, **options):
    return client.get(get_link(client, attachment).raise_for_status().json()["url"], **options)
