from hessa import health
from hessa.attendance import routes as attendance_routes
from hessa.attendance import teacher_routes as attendance_teacher_routes
from hessa.auth import routes as auth_routes
from hessa.exams import routes as exam_routes
from hessa.exams import teacher_routes as exam_teacher_routes
from hessa.fees import routes as fee_routes
from hessa.fees import teacher_routes as fee_teacher_routes
from hessa.grades import routes as grade_routes
from hessa.grades import teacher_routes as grade_teacher_routes
from hessa.notifications import routes as notification_routes
from hessa.schedule import routes as schedule_routes
from hessa.schedule import teacher_routes as schedule_teacher_routes
from hessa.students import routes as student_routes
from hessa.students import teacher_routes as student_teacher_routes
from hessa.students.roster import commands as roster_commands
from hessa.students.roster import teacher_routes as roster_teacher_routes
from hessa.summaries import routes as summary_routes
from hessa.teachers import commands as teacher_commands
from hessa.teachers import teacher_routes as profile_teacher_routes

BLUEPRINTS = [
    health.blueprint,
    # App API
    auth_routes.public_blueprint,
    auth_routes.blueprint,
    student_routes.blueprint,
    notification_routes.blueprint,
    attendance_routes.blueprint,
    grade_routes.blueprint,
    fee_routes.blueprint,
    exam_routes.blueprint,
    schedule_routes.blueprint,
    schedule_routes.feed_blueprint,
    summary_routes.blueprint,
    # Teacher API
    profile_teacher_routes.blueprint,
    student_teacher_routes.blueprint,
    roster_teacher_routes.blueprint,
    attendance_teacher_routes.blueprint,
    grade_teacher_routes.blueprint,
    fee_teacher_routes.blueprint,
    exam_teacher_routes.blueprint,
    schedule_teacher_routes.blueprint,
    # Command line
    teacher_commands.blueprint,
    roster_commands.blueprint,
]
