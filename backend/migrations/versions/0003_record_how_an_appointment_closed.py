"""Record when and why an appointment was confirmed or closed"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("appointment", sa.Column("confirmed_at", sa.DateTime(timezone=True)))
    op.add_column("appointment", sa.Column("closed_at", sa.DateTime(timezone=True)))
    op.add_column("appointment", sa.Column("closure_cause", sa.String(length=32)))
    op.add_column("appointment", sa.Column("cancel_reason", sa.LargeBinary()))
    op.add_column(
        "appointment",
        sa.Column("is_calendar_event_outdated", sa.Boolean(), nullable=False, server_default="f"),
    )
    op.create_index(
        "ix_appointment_requested",
        "appointment",
        ["centre_id", "starts_at", "id"],
        postgresql_where=sa.text("status = 'requested'"),
    )
