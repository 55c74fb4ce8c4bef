from esen.schemas.base import Schema
from esen.schemas.requests import Complaint


class MatchInput(Schema):
    text: Complaint
