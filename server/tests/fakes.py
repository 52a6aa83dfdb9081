class RecordingPushSender:
    def reset(self):
        pass
