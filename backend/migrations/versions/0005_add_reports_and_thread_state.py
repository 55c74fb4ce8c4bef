"""Add reports and thread state"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "report",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("target_kind", sa.String(length=32), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(length=32), nullable=False),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["user.id"], name=op.f("fk_report_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report")),
        sa.UniqueConstraint(
            "reporter_id",
            "target_kind",
            "target_id",
            name=op.f("uq_report_reporter_id_target_kind_target_id"),
        ),
    )
    op.create_index(
        op.f("ix_report_created_at"),
        "report",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        op.f("ix_message_thread_id"),
        "message",
        ["thread_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.add_column(
        "thread",
        sa.Column("patient_unread_count", sa.Integer(), nullable=False, server_default="0"),
    )
    op.add_column(
        "thread", sa.Column("centre_unread_count", sa.Integer(), nullable=False, server_default="0")
    )
    op.add_column(
        "thread",
        sa.Column("is_blocked_by_patient", sa.Boolean(), nullable=False, server_default="false"),
    )
    op.add_column(
        "thread",
        sa.Column("is_blocked_by_centre", sa.Boolean(), nullable=False, server_default="false"),
    )
    op.create_index(
        op.f("ix_thread_centre_id"),
        "thread",
        ["centre_id"],
        unique=False,
        postgresql_where=sa.text("centre_unread_count > 0"),
    )
