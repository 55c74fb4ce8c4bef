from dev.factories import build_centre, build_patient, build_service, build_staff_user
from esen.models.users import UserSession
from esen.security.tokens import encode_session_token


class Factory:
    """Stores rows and returns signed-in HTTP clients, each with a `user` attribute."""

    def __init__(self, server, db):
        self._server = server
        self._db = db

    def save(self, row):
        self._db.add(row)
        self._db.commit()
        return row

    def sign_in(self, user):
        user_session = self.save(UserSession(user_id=user.id))
        token = encode_session_token(user_session.id, self._server.runtime.secret_key)
        client = self._server.create_client(token)
        client.user = user
        return client

    def create_patient(self, **overrides):
        return self.sign_in(self.save(build_patient(**overrides)))

    def create_staff(self, **centre_overrides):
        centre = self.save(build_centre(**centre_overrides))
        client = self.sign_in(self.save(build_staff_user(centre)))
        client.centre = centre
        client.service = self.save(build_service(centre))
        return client
