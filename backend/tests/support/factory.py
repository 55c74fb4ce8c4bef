from dev.factories import build_centre, build_patient, build_service, build_staff_user
from esen.models.users import UserSession
from esen.security.tokens import encode_session_token


class Factory:
    """Stores rows and returns signed-in HTTP clients, each with a `user` attribute."""

    def __init__(self, db, settings, create_client):
        self._db = db
        self._secret_key = settings.secret_key.get_secret_value()
        self._create_client = create_client

    def save(self, row):
        self._db.add(row)
        self._db.commit()
        return row

    def sign_in(self, user):
        user_session = self.save(UserSession(user_id=user.id))
        client = self._create_client(encode_session_token(user_session.id, self._secret_key))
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
