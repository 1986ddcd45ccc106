/** What an informant agrees to separately from the interview itself. */
export const CONSENT_ITEMS = [
  { name: 'audio', icon: 'microphone-outline' },
  { name: 'photos', icon: 'camera-outline' },
  { name: 'location', icon: 'map-marker-outline' },
];
