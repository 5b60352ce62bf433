export default {
  own: {
    enter: 'You entered {{place}}',
    exit: 'You left {{place}}',
  },
  alert: {
    enter: '{{member}} entered {{place}}',
    exit: '{{member}} left {{place}}',
  },
  time: 'At {{time}}',
  summaryTitle: '{{count}} new alerts',
  summaryBody: 'Open history to see who entered and left.',
  listeningTitle: 'Listening for alerts',
  listeningBody: 'Entry and exit alerts arrive while the app is closed.',
} as const;
