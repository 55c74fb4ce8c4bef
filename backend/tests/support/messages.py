from uuid import uuid4


def open_thread(patient, staff):
    response = patient.post("/threads", json={"centreId": str(staff.centre.id)})
    return response.raise_for_status().json()


def get_thread(client, thread):
    return client.get(f"/threads/{thread['id']}").raise_for_status().json()


def list_threads(client):
    return client.get("/threads").raise_for_status().json()["items"]


def post_message(client, thread, body="Hello", **fields):
    creation = {"clientId": str(uuid4()), "body": body} | fields
    return client.post(f"/threads/{thread['id']}/messages", json=creation)


def create_message(client, thread, body="Hello", **fields):
    return post_message(client, thread, body, **fields).raise_for_status().json()


def build_send_frame(thread, body="Hello", **fields):
    frame = {"type": "message.send", "threadId": thread["id"], "clientId": str(uuid4())}
    return frame | {"body": body} | fields


def list_messages(client, thread):
    """Follows every cursor, and returns the messages oldest first."""
    messages, parameters = [], {"limit": 100}
    while True:
        response = client.get(f"/threads/{thread['id']}/messages", params=parameters)
        page = response.raise_for_status().json()
        messages += page["items"]
        if page["nextCursor"] is None:
            return messages[::-1]
        parameters["cursor"] = page["nextCursor"]


def list_bodies(client, thread):
    return [message["body"] for message in list_messages(client, thread)]


def mark_read(client, message):
    path = f"/threads/{message['threadId']}/read"
    client.post(path, json={"messageId": message["id"]}).raise_for_status()
