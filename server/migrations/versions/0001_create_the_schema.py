"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "pending_pushes",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("notification_id", "device_id", name=op.f("pk_pending_pushes")),
    )
    with op.batch_alter_table("pending_pushes", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_pending_pushes_due_at"), ["due_at"], unique=False)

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
        sa.Column("last_receipt_number", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teachers")),
        sa.UniqueConstraint("api_key_hash", name=op.f("uq_teachers_api_key_hash")),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("enabled_types", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("language IN ('ar', 'en')", name=op.f("ck_devices_language")),
        sa.CheckConstraint("platform IN ('ios')", name=op.f("ck_devices_platform")),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_devices_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("token", name=op.f("uq_devices_token")),
    )
    with op.batch_alter_table("devices", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_devices_session_id"), ["session_id"], unique=False)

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
        "class_slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.CheckConstraint("start_time < end_time", name=op.f("ck_class_slots_time_order")),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name=op.f("ck_class_slots_weekday")),
        sa.ForeignKeyConstraint(["group_id"], ["groups.id"], name=op.f("fk_class_slots_group_id")),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["teachers.id"], name=op.f("fk_class_slots_teacher_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_class_slots")),
    )
    with op.batch_alter_table("class_slots", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_class_slots_group_id"), ["group_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_class_slots_teacher_id"), ["teacher_id"], unique=False)

    op.create_table(
        "exams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("opens_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("questions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("question_count", sa.Integer(), nullable=False),
        sa.Column("max_score", sa.Numeric(precision=8, scale=2), nullable=False),
        sa.Column("announced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("marking_email_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "duration_min > 0 AND max_score > 0", name=op.f("ck_exams_positive_values")
        ),
        sa.CheckConstraint("opens_at < closes_at", name=op.f("ck_exams_time_order")),
        sa.ForeignKeyConstraint(["group_id"], ["groups.id"], name=op.f("fk_exams_group_id")),
        sa.ForeignKeyConstraint(["teacher_id"], ["teachers.id"], name=op.f("fk_exams_teacher_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exams")),
    )
    with op.batch_alter_table("exams", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_exams_group_id_closes_at"), ["group_id", "closes_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_exams_teacher_id_id"), ["teacher_id", "id"], unique=False
        )
        batch_op.create_index(
            "ix_exams_unannounced",
            ["closes_at"],
            unique=False,
            postgresql_where=sa.text("announced_at IS NULL"),
        )

    op.create_table(
        "students",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column(
            "group_joined_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("'epoch'"),
            nullable=False,
        ),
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
        "attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("exam_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("text_scores", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("score", sa.Numeric(precision=8, scale=2), nullable=True),
        sa.CheckConstraint(
            "(state IN ('submitted', 'graded')) = (received_at IS NOT NULL)",
            name=op.f("ck_attempts_submission"),
        ),
        sa.CheckConstraint(
            "state = 'expired' OR (state = 'graded') = (score IS NOT NULL)",
            name=op.f("ck_attempts_score"),
        ),
        sa.CheckConstraint(
            "state IN ('in_progress', 'submitted', 'graded', 'expired')",
            name=op.f("ck_attempts_state"),
        ),
        sa.ForeignKeyConstraint(["exam_id"], ["exams.id"], name=op.f("fk_attempts_exam_id")),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_attempts_student_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attempts")),
        sa.UniqueConstraint("student_id", "exam_id", name=op.f("uq_attempts_student_id_exam_id")),
    )
    with op.batch_alter_table("attempts", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_attempts_exam_id_id"), ["exam_id", "id"], unique=False)
        batch_op.create_index(
            "ix_attempts_unscored",
            ["state", "deadline"],
            unique=False,
            postgresql_where=sa.text("score IS NULL"),
        )

    op.create_table(
        "attendance_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("minutes_late", sa.Integer(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_scanned", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "minutes_late IS NULL OR (status = 'late' AND minutes_late > 0)",
            name=op.f("ck_attendance_records_minutes_late"),
        ),
        sa.CheckConstraint(
            "status IN ('present', 'absent', 'late')", name=op.f("ck_attendance_records_status")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_attendance_records_student_id")
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["teachers.id"], name=op.f("fk_attendance_records_teacher_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance_records")),
        sa.UniqueConstraint(
            "student_id", "date", name=op.f("uq_attendance_records_student_id_date")
        ),
    )
    with op.batch_alter_table("attendance_records", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_attendance_records_teacher_id_date_id"),
            ["teacher_id", "date", "id"],
            unique=False,
        )

    op.create_table(
        "charges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "period ~ '^20[0-9]{2}-(0[1-9]|1[0-2])$'", name=op.f("ck_charges_period")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_charges_student_id")
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["teachers.id"], name=op.f("fk_charges_teacher_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_charges")),
    )
    with op.batch_alter_table("charges", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_charges_student_id_period"), ["student_id", "period"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_charges_teacher_id_id"), ["teacher_id", "id"], unique=False
        )

    op.create_table(
        "class_exceptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=True),
        sa.Column("end_time", sa.Time(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(type = 'cancelled' AND slot_id IS NOT NULL AND num_nulls(start_time, end_time) = 2)"
            " OR (type = 'makeup' AND slot_id IS NULL AND (start_time < end_time) IS TRUE)",
            name=op.f("ck_class_exceptions_fields_of_type"),
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_class_exceptions_group_id")
        ),
        sa.ForeignKeyConstraint(
            ["slot_id"], ["class_slots.id"], name=op.f("fk_class_exceptions_slot_id")
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["teachers.id"], name=op.f("fk_class_exceptions_teacher_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_class_exceptions")),
        sa.UniqueConstraint("slot_id", "date", name=op.f("uq_class_exceptions_slot_id_date")),
    )
    with op.batch_alter_table("class_exceptions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_class_exceptions_group_id_date"), ["group_id", "date"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_class_exceptions_teacher_id_id"), ["teacher_id", "id"], unique=False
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
        sa.Column("needs_push", sa.Boolean(), server_default=sa.text("false"), nullable=False),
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
            batch_op.f("ix_notifications_created_at"),
            ["created_at"],
            unique=False,
            postgresql_where=sa.text("needs_push"),
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_student_id"),
            ["student_id"],
            unique=False,
            postgresql_where=sa.text("type = 'class_cancelled'"),
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_student_id_created_at"),
            ["student_id", "created_at"],
            unique=False,
        )

    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("receipt_no", sa.Text(), nullable=False),
        sa.Column("is_void", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "method IN ('cash', 'transfer', 'other')", name=op.f("ck_payments_method")
        ),
        sa.CheckConstraint(
            "period ~ '^20[0-9]{2}-(0[1-9]|1[0-2])$'", name=op.f("ck_payments_period")
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payments_amount")),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_payments_student_id")
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["teachers.id"], name=op.f("fk_payments_teacher_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint(
            "teacher_id", "receipt_no", name=op.f("uq_payments_teacher_id_receipt_no")
        ),
    )
    with op.batch_alter_table("payments", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_payments_student_id_period"), ["student_id", "period"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_payments_teacher_id_id"), ["teacher_id", "id"], unique=False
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
    with op.batch_alter_table("payments", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_payments_teacher_id_id"))
        batch_op.drop_index(batch_op.f("ix_payments_student_id_period"))

    op.drop_table("payments")
    with op.batch_alter_table("notifications", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_notifications_student_id_created_at"))
        batch_op.drop_index(batch_op.f("ix_notifications_student_id"))
        batch_op.drop_index(
            batch_op.f("ix_notifications_created_at"), postgresql_where=sa.text("needs_push")
        )

    op.drop_table("notifications")
    with op.batch_alter_table("grades", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_grades_teacher_id_id"))
        batch_op.drop_index(batch_op.f("ix_grades_student_id_date_created_at_id"))

    op.drop_table("grades")
    with op.batch_alter_table("class_exceptions", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_class_exceptions_teacher_id_id"))
        batch_op.drop_index(batch_op.f("ix_class_exceptions_group_id_date"))

    op.drop_table("class_exceptions")
    with op.batch_alter_table("charges", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_charges_teacher_id_id"))
        batch_op.drop_index(batch_op.f("ix_charges_student_id_period"))

    op.drop_table("charges")
    with op.batch_alter_table("attendance_records", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_attendance_records_teacher_id_date_id"))

    op.drop_table("attendance_records")
    with op.batch_alter_table("attempts", schema=None) as batch_op:
        batch_op.drop_index("ix_attempts_unscored", postgresql_where=sa.text("score IS NULL"))
        batch_op.drop_index(batch_op.f("ix_attempts_exam_id_id"))

    op.drop_table("attempts")
    with op.batch_alter_table("students", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_students_teacher_id_id"))
        batch_op.drop_index(batch_op.f("ix_students_group_id"))

    op.drop_table("students")
    with op.batch_alter_table("exams", schema=None) as batch_op:
        batch_op.drop_index(
            "ix_exams_unannounced", postgresql_where=sa.text("announced_at IS NULL")
        )
        batch_op.drop_index(batch_op.f("ix_exams_teacher_id_id"))
        batch_op.drop_index(batch_op.f("ix_exams_group_id_closes_at"))

    op.drop_table("exams")
    with op.batch_alter_table("class_slots", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_class_slots_teacher_id"))
        batch_op.drop_index(batch_op.f("ix_class_slots_group_id"))

    op.drop_table("class_slots")
    with op.batch_alter_table("terms", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_terms_teacher_id"))

    op.drop_table("terms")
    op.drop_table("groups")
    with op.batch_alter_table("devices", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_devices_session_id"))

    op.drop_table("devices")
    op.drop_table("teachers")
    op.drop_table("sessions")
    with op.batch_alter_table("pending_pushes", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_pending_pushes_due_at"))

    op.drop_table("pending_pushes")
