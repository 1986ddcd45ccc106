import { formatDuration } from '../../Utils/formatters';

/** Returns the props of each Fact on an interview's card. */
export const listFacts = (
  { audioDurationS, photoCount, plantCount, hasLocation },
  recordingStatus,
  t,
) => {
  const duration = formatDuration(audioDurationS);
  const noLocation = t('common.noLocation');
  return [
    // The stored duration lags behind the recording bar's.
    recordingStatus === 'idle' &&
      audioDurationS > 0 && {
        icon: 'microphone-outline',
        label: duration,
        accessibilityLabel: t('interviews.audio', { duration }),
      },
    photoCount > 0 && {
      icon: 'camera-outline',
      label: photoCount,
      accessibilityLabel: t('counts.photos', { count: photoCount }),
    },
    plantCount > 0 && {
      icon: 'leaf',
      label: plantCount,
      accessibilityLabel: t('counts.plants', { count: plantCount }),
    },
    !hasLocation && {
      icon: 'map-marker-off-outline',
      label: noLocation,
      accessibilityLabel: noLocation,
    },
  ].filter(Boolean);
};

/** Returns the props of each Tag on an interview's card. */
export const listTags = ({ state, refusedAnswerCount }, recordingStatus, t) => {
  const tags = [];
  if (recordingStatus === 'recording') {
    tags.push({
      tone: 'danger',
      icon: 'record',
      label: t('interviews.recording'),
    });
  } else if (recordingStatus !== 'idle') {
    tags.push({
      tone: 'warning',
      icon: 'pause',
      label: t('interviews.recordingPaused'),
    });
  }
  if (refusedAnswerCount > 0) {
    tags.push({
      tone: 'danger',
      label: t('interviews.refusedAnswers', { count: refusedAnswerCount }),
    });
  } else if (state === 'refused') {
    tags.push({ tone: 'danger', label: t('interviews.refused') });
  }
  return tags;
};
