const TEXT_KEYS = {
  recording: {
    title: 'recordingNotification.title',
    body: 'recordingNotification.body',
  },
  paused: {
    title: 'recordingNotification.pausedTitle',
    body: 'recordingNotification.pausedBody',
  },
};

/** Drives the foreground service that keeps Android recording while locked. */
export const createRecordingNotifier = ({
  services,
  translate,
  foreground,
}) => {
  let shownMode = null;

  const showNotification = async mode => {
    if (mode !== shownMode) {
      await services.recordingNotification.show({
        title: translate(TEXT_KEYS[mode].title),
        body: translate(TEXT_KEYS[mode].body),
        channelName: translate('recordingNotification.channelName'),
      });
      shownMode = mode;
    }
  };

  // Showing it from the background crashes Android 14 and later.
  const updateNotification = async tracks => {
    if (tracks.length === 0 && shownMode !== null) {
      shownMode = null;
      await services.recordingNotification.hide();
    } else if (tracks.length > 0 && foreground.getIsForeground()) {
      const isRecording = tracks.some(track => track.getIsRecording());
      await showNotification(isRecording ? 'recording' : 'paused');
    }
  };

  return { showNotification, updateNotification };
};
