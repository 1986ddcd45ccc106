import { useSelector } from 'react-redux';

/**
 * Returns 'declined', 'locating', 'located', 'denied' or 'unavailable' for `owner`.
 * Stored coordinates count as located even when a later attempt failed.
 */
const useLocationStatus = (owner, { hasCoordinates, isDeclined }) => {
  const attemptStatus = useSelector(state => state.location[owner.id]);
  const permission = useSelector(state => state.permissions.location);

  if (isDeclined) {
    return 'declined';
  }
  if (attemptStatus === 'locating') {
    return 'locating';
  }
  if (hasCoordinates) {
    return 'located';
  }
  const isDenied =
    permission === 'blocked' ||
    (attemptStatus === 'denied' && permission !== 'granted');
  return isDenied ? 'denied' : 'unavailable';
};

export default useLocationStatus;
