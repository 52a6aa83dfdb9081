"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(role = 'parent') = (phone IS NOT NULL)", name=op.f("ck_sessions_parent_phone")
        ),
        sa.CheckConstraint("role IN ('parent', 'student')", name=op.f("ck_sessions_role")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_table(
        "teachers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("api_key_hash", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("whatsapp", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("show_answer_keys", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teachers")),
        sa.UniqueConstraint("api_key_hash", name=op.f("uq_teachers_api_key_hash")),
    )
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["teacher_id"], ["teachers.id"], name=op.f("fk_groups_teacher_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
        sa.UniqueConstraint("teacher_id", "name", name=op.f("uq_groups_teacher_id_name")),
    )
    op.create_table(
        "terms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("start_month", sa.Text(), nullable=False),
        sa.Column("end_month", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "end_month ~ '^20[0-9]{2}-(0[1-9]|1[0-2])$'", name=op.f("ck_terms_end_month")
        ),
        sa.CheckConstraint(
            "start_month ~ '^20[0-9]{2}-(0[1-9]|1[0-2])$'", name=op.f("ck_terms_start_month")
        ),
        sa.CheckConstraint("start_month <= end_month", name=op.f("ck_terms_month_order")),
        sa.ForeignKeyConstraint(["teacher_id"], ["teachers.id"], name=op.f("fk_terms_teacher_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_terms")),
    )
    with op.batch_alter_table("terms", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_terms_teacher_id"), ["teacher_id"], unique=False)

    op.create_table(
        "students",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("parent_phone", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("attendance_code", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("access_version", sa.Integer(), nullable=False),
        sa.Column("photo_digest", sa.Text(), nullable=True),
        sa.CheckConstraint("code ~ '^[A-Z0-9]{6,10}$'", name=op.f("ck_students_code")),
        sa.ForeignKeyConstraint(["group_id"], ["groups.id"], name=op.f("fk_students_group_id")),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["teachers.id"], name=op.f("fk_students_teacher_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_students")),
        sa.UniqueConstraint("attendance_code", name=op.f("uq_students_attendance_code")),
        sa.UniqueConstraint("code", name=op.f("uq_students_code")),
    )
    with op.batch_alter_table("students", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_students_group_id"), ["group_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_students_teacher_id_id"), ["teacher_id", "id"], unique=False
        )

    op.create_table(
        "grades",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("score", sa.Numeric(precision=8, scale=2), nullable=False),
        sa.Column("max_score", sa.Numeric(precision=8, scale=2), nullable=False),
        sa.Column(
            "percentage",
            sa.Integer(),
            sa.Computed("round(score * 100 / max_score)", persisted=True),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("is_from_attempt", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "kind IN ('test', 'online_exam', 'recitation', 'overall')", name=op.f("ck_grades_kind")
        ),
        sa.CheckConstraint(
            "max_score > 0 AND score BETWEEN 0 AND max_score", name=op.f("ck_grades_score_range")
        ),
        sa.ForeignKeyConstraint(["student_id"], ["students.id"], name=op.f("fk_grades_student_id")),
        sa.ForeignKeyConstraint(["teacher_id"], ["teachers.id"], name=op.f("fk_grades_teacher_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_grades")),
    )
    with op.batch_alter_table("grades", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_grades_student_id_date_created_at_id"),
            ["student_id", "date", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_grades_teacher_id_id"), ["teacher_id", "id"], unique=False
        )

    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("parent_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("student_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "type IN ('attendance', 'grade', 'class_cancelled', 'new_exam')",
            name=op.f("ck_notifications_type"),
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_notifications_student_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "target_id",
            "student_id",
            "type",
            name=op.f("uq_notifications_target_id_student_id_type"),
        ),
    )
    with op.batch_alter_table("notifications", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_notifications_student_id_created_at"),
            ["student_id", "created_at"],
            unique=False,
        )

    op.create_table(
        "session_links",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_session_links_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_session_links_student_id")
        ),
        sa.PrimaryKeyConstraint("session_id", "student_id", name=op.f("pk_session_links")),
    )
    with op.batch_alter_table("session_links", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_session_links_student_id"), ["student_id"], unique=False
        )

    op.create_table(
        "student_photos",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("jpeg", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_student_photos_student_id")
        ),
        sa.PrimaryKeyConstraint("student_id", name=op.f("pk_student_photos")),
    )


def downgrade() -> None:
    op.drop_table("student_photos")
    with op.batch_alter_table("session_links", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_session_links_student_id"))

    op.drop_table("session_links")
    with op.batch_alter_table("notifications", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_notifications_student_id_created_at"))

    op.drop_table("notifications")
    with op.batch_alter_table("grades", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_grades_teacher_id_id"))
        batch_op.drop_index(batch_op.f("ix_grades_student_id_date_created_at_id"))

    op.drop_table("grades")
    with op.batch_alter_table("students", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_students_teacher_id_id"))
        batch_op.drop_index(batch_op.f("ix_students_group_id"))

    op.drop_table("students")
    with op.batch_alter_table("terms", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_terms_teacher_id"))

    op.drop_table("terms")
    op.drop_table("groups")
    op.drop_table("teachers")
    op.drop_table("sessions")
