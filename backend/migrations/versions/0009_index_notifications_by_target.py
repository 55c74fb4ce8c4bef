"""Index notifications by target"""

from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_index(op.f("ix_notification_target_id"), "notification", ["target_id"], unique=False)
