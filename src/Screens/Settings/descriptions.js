const MAXIMUM_MINUTE_COUNT = 119;

/** Returns "53 minutes of audio", or whole hours from two hours on. */
export const describeAudio = (durationS, t) => {
  const minuteCount = Math.max(1, Math.round(durationS / 60));
  return minuteCount > MAXIMUM_MINUTE_COUNT
    ? t('counts.audioHours', { count: Math.round(minuteCount / 60) })
    : t('counts.audioMinutes', { count: minuteCount });
};

/** Returns "2 interviews, 3 plant records and 53 minutes of audio". */
export const describeUnsent = (
  { interviewCount, plantCount, photoCount, audioDurationS },
  t,
) => {
  const parts = [
    interviewCount > 0 && t('counts.interviews', { count: interviewCount }),
    plantCount > 0 && t('counts.plants', { count: plantCount }),
    photoCount > 0 && t('counts.photos', { count: photoCount }),
    audioDurationS > 0 && describeAudio(audioDurationS, t),
  ].filter(Boolean);
  const last = parts.pop();
  return parts.length > 0
    ? t('format.pair', { first: parts.join(', '), last })
    : last;
};
