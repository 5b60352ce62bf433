export default {
  appName: 'Geofence Entry Alert',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  save: 'Save',
  retry: 'Try again',
  loading: 'Loading',
  loadMore: 'Load more',
  openSettings: 'Open settings',
  today: 'Today',
  yesterday: 'Yesterday',
  search: {
    label: 'Search',
    clear: 'Clear search',
    noMatch: 'No matches',
    noMatchHint: 'Check the spelling, or try fewer letters.',
  },
  event: {
    enter: 'Enter',
    exit: 'Exit',
    delayed: 'Delayed',
    initial: 'Initial',
  },
  failure: {
    offline: 'No connection',
    offlineHint:
      'The server cannot be reached. Check your connection and try again.',
    notLoaded: 'This could not be loaded',
    notSaved: 'Not saved',
    stale: 'This may be out of date',
    unexpected: 'Something went wrong. Try again in a moment.',
  },
  startUp: {
    failed: 'The app could not start',
    failedHint:
      'Its saved data cannot be read right now. Nothing has been lost. Unlock the phone or free some space, then try again.',
    notFetched: 'Check your connection, then reload this page.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'To come back you will need a new code by SMS.',
  },
} as const;
