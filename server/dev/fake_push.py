class LoggingPushSender:
    pass
