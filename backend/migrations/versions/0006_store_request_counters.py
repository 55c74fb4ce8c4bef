"""Store request counters"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("quote_request", sa.Column("centre_count", sa.Integer(), nullable=False))
    op.add_column("quote_request", sa.Column("offer_count", sa.Integer(), nullable=False))
    op.add_column("quote_request", sa.Column("attachment_count", sa.Integer(), nullable=False))
    op.add_column("request_target", sa.Column("latest_offer_id", sa.Uuid(), nullable=True))
