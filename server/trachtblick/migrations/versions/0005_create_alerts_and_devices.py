"""Create alert rules, notifications and devices"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.String(), nullable=False),
        sa.Column("platform", sa.String(32), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("token"),
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"])
    op.create_table(
        "alert_rules",
        sa.Column("apiary_id", sa.Uuid(), nullable=False),
        sa.Column("plant_id", sa.String(32), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("channels", sa.ARRAY(sa.String(32)), nullable=False),
        sa.Column("last_forecast_season", sa.Integer(), nullable=True),
        sa.Column("last_fired_season", sa.Integer(), nullable=True),
        sa.Column("last_bloom_season", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["apiary_id"], ["apiaries.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("apiary_id", "plant_id"),
    )
    op.create_table(
        "device_pushes",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("apiary_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("device_id", "id"),
    )
    op.create_index(op.f("ix_device_pushes_id"), "device_pushes", ["id"])
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("apiary_id", sa.Uuid(), nullable=False),
        sa.Column("plant_id", sa.String(32), nullable=False),
        sa.Column("season", sa.Integer(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("is_superseded", sa.Boolean(), nullable=False),
        sa.Column("gts", sa.Float(), nullable=True),
        sa.Column("threshold_date", sa.Date(), nullable=True),
        sa.Column("earliest_bloom_date", sa.Date(), nullable=True),
        sa.Column("latest_bloom_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("channels", sa.ARRAY(sa.String(32)), nullable=False),
        sa.Column("dispatched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_id", sa.Uuid(), nullable=True),
        sa.Column("push_status", sa.String(32), nullable=True),
        sa.Column("mail_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["apiary_id"], ["apiaries.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_notifications_apiary_id"), "notifications", ["apiary_id"])
    op.create_index(
        "ix_notifications_once_per_season",
        "notifications",
        ["apiary_id", "plant_id", "season", "kind"],
        unique=True,
        postgresql_where=sa.text("NOT is_superseded"),
    )
    op.create_index(
        "ix_notifications_pending",
        "notifications",
        ["apiary_id"],
        postgresql_where=sa.text("dispatched_at IS NULL"),
    )
    op.create_index(
        "ix_notifications_queued_push",
        "notifications",
        ["push_id"],
        postgresql_where=sa.text("push_status = 'queued' AND push_id IS NOT NULL"),
    )
