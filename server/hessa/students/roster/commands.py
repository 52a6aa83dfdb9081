from apiflask import APIBlueprint

blueprint = APIBlueprint("student_commands", __name__, cli_group="students", enable_openapi=False)
