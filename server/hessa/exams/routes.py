from hessa.auth.guards import create_app_blueprint

blueprint = create_app_blueprint("exams")
