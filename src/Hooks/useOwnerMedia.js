import useLiveQuery from './useLiveQuery';

const NO_MEDIA = [];

/** Returns the photos and the stored audio files of `owner`, oldest first. */
const useOwnerMedia = owner => {
  const { data: files = NO_MEDIA } = useLiveQuery(
    ({ media }) => media.listMedia(owner),
    [owner],
  );

  return {
    photos: files.filter(file => file.kind === 'photo'),
    audioFiles: files.filter(
      file => file.kind !== 'photo' && file.state !== 'recording',
    ),
  };
};

export default useOwnerMedia;
