"""Flask extensions, bound to an application by create_app."""

from flask_babel import Babel
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO

babel = Babel()
limiter = Limiter(key_func=get_remote_address)
# Only the login lockout uses the limiter, and directly, so no request needs its route check.
limiter.request_filter(lambda: True)
mail = Mail()
migrate = Migrate()
socketio = SocketIO()
