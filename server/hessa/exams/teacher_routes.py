from hessa.auth.guards import create_teacher_blueprint

blueprint = create_teacher_blueprint("exams")
