const PERMISSION_OPTIONS = [
  ['ask', 'Allow when asked'],
  ['granted', 'Allowed'],
  ['denied', 'Denied'],
  ['blocked', 'Blocked'],
];

const describePermission = (name, label) => ({
  name: `${name}Permission`,
  label,
  options: PERMISSION_OPTIONS,
});

/** A control with `options` is a menu; any other is a switch. */
export const PANEL_SECTIONS = {
  Network: [
    { name: 'isAirplaneMode', label: 'Airplane mode' },
    { name: 'isWifi', label: 'Wi-Fi' },
  ],
  Interruptions: [
    { name: 'isInCall', label: 'Phone call' },
    { name: 'isScreenLocked', label: 'Screen lock' },
  ],
  Faults: [
    { name: 'isMicrophoneSilent', label: 'Silent microphone' },
    { name: 'hasNoGpsFix', label: 'No GPS fix' },
    { name: 'isDiskFull', label: 'Full disk' },
    { name: 'isKeystoreFailing', label: 'Keystore failure' },
  ],
  Permissions: [
    describePermission('microphone', 'Microphone'),
    describePermission('camera', 'Camera'),
    describePermission('photoLibrary', 'Photo library'),
    describePermission('location', 'Location'),
    describePermission('notifications', 'Notifications'),
  ],
  Hardware: [
    {
      name: 'screenSize',
      label: 'Screen',
      options: [
        ['regular', '390 × 844'],
        ['small', '320 × 568'],
      ],
    },
    {
      name: 'fontScale',
      label: 'Text size',
      options: [1, 1.3, 2].map(scale => [scale, `${scale * 100}%`]),
    },
    {
      name: 'usesBrowserInput',
      label: 'Use this computer’s microphone, files and location',
    },
  ],
};
