import useLiveQuery from './useLiveQuery';

const NO_MEDIA = [];

/** Returns the photos and the stored audio files of `owner`, oldest first, and the audio's total duration. */
const useOwnerMedia = owner => {
  const { data: files = NO_MEDIA } = useLiveQuery(
    ({ media }) => media.listMedia(owner),
    [owner],
  );

  const audioFiles = files.filter(
    file => file.kind !== 'photo' && file.state !== 'recording',
  );
  return {
    photos: files.filter(file => file.kind === 'photo'),
    audioFiles,
    audioDurationS: audioFiles.reduce((sum, file) => sum + file.durationS, 0),
  };
};

export default useOwnerMedia;
