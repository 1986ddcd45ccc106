import { shallowEqual, useSelector } from 'react-redux';

import { selectTrack } from '../Redux/recordingSlice';

/** Returns the recorder state of `owner` without its levels, which change 8 times a second. */
const useTrack = owner =>
  useSelector(state => {
    const { status, mediaId, elapsedS, isSilent } = selectTrack(state, owner);
    return { status, mediaId, elapsedS, isSilent };
  }, shallowEqual);

export default useTrack;
