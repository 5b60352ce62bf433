export default {
  signIn: {
    tagline: 'Entry and exit alerts, with no location trail',
    title: 'Sign in',
    hint: 'Enter your registered number to get a code by SMS.',
    phone: 'Phone number',
    phoneHint: 'Start with + and the country code',
    browserNote:
      'Members: signing in here signs your phone out and stops its monitoring.',
    sendCode: 'Send code',
    codeTitle: 'Enter the code',
    codeHint: 'If {{phone}} is registered, its code is on the way.',
    code: 'Six-digit code',
    verify: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on the way.',
    changeNumber: 'Change number',
    notRegistered: 'This number is not registered. Contact your administrator.',
    disabled: 'This account is switched off. Contact your administrator.',
    codeRefused: 'That code is wrong or has expired.',
  },
  signedOut: {
    title: 'You were signed out',
    disabled:
      'Your account was switched off or removed, and monitoring has stopped. Contact your administrator.',
    expired:
      'This sign-in has ended, for example because your number signed in on another phone. Sign in again to carry on.',
    unsent_one:
      '1 event is still on this phone. It will be sent when the same person signs in again.',
    unsent_other:
      '{{count}} events are still on this phone. They will be sent when the same person signs in again.',
  },
  setup: {
    title: 'Permission setup',
    progress: 'Step {{step}} of {{total}}',
    skip: 'Not now',
    continue: 'Continue',
    refused: 'Not allowed',
    whoSees: 'Who sees what',
    precise: {
      title: 'Precise location',
      reason:
        'Your phone needs its exact position to tell which side of a geofence you are on. Location is used for entry and exit alerts only, never for advertising.',
      whoSees:
        'Your administrators see when you enter and leave your geofences. Your position stays on this phone.',
      allow: 'Allow location',
      refused:
        'Without precise location, most entries and exits are missed. Turn on Location and Precise location in the settings.',
    },
    background: {
      title: 'Background location',
      reason:
        'Geofence Entry Alert collects location data to enable entry and exit alerts at your assigned geofences even when the app is closed or not in use. Choose “Always” or “Allow all the time”.',
      whoSees:
        'Your organisation receives the geofence, the time and the accuracy of each crossing. No trail is kept, and nothing goes to third parties.',
      allow: 'Allow in background',
      refused:
        'Crossings are missed whenever the app is closed. Set Location to “Always” or “Allow all the time” in the settings.',
    },
    notifications: {
      title: 'Notifications',
      reason:
        'A notification tells you each time an entry or exit is recorded, so you know what has been reported.',
      whoSees: 'These notifications are yours alone.',
      allow: 'Allow notifications',
      refused:
        'Crossings are still recorded, but you will not be told about them.',
    },
  },
  status: {
    tab: 'Status',
    monitoring: 'Monitoring: {{state}}',
    state: { full: 'Active', limited: 'Limited', none: 'Off' },
    inside: 'Inside',
    queued: 'Queued',
    lastSync: 'Last sync',
    never: 'Not yet',
    refresh: 'Refresh',
    privacy: 'Only entries and exits are sent, never your position.',
    signOut: 'Monitoring stops until you sign in again.',
    signOutUnsent_one:
      '1 event has not been sent. It stays on this phone until you sign in again, and monitoring stops.',
    signOutUnsent_other:
      '{{count}} events have not been sent. They stay on this phone until you sign in again, and monitoring stops.',
  },
  fences: {
    title: 'Your geofences',
    radius: '{{radiusM, number}} m radius',
    side: { inside: 'Inside', outside: 'Outside', unknown: 'Unknown' },
    none: 'No geofences yet',
    noneHint: 'They appear here once an administrator assigns them to you.',
    notLoaded: 'Not loaded yet',
    notLoadedHint: 'Your geofences arrive with the first sync.',
    archived: 'Affiliation archived',
    archivedHint: 'Its geofences are no longer monitored.',
  },
  hindrance: {
    review: 'Review permissions',
    exempt: 'Battery settings',
    locationOff: {
      title: 'Location is switched off',
      message: 'Nothing is recorded until you turn the phone’s location on.',
    },
    noLocation: {
      title: 'Location is not allowed',
      message: 'Nothing is recorded until you allow location for this app.',
    },
    approximate: {
      title: 'Precise location is off',
      message: 'Most crossings are missed until you turn it on for this app.',
    },
    noBackground: {
      title: 'Background location is off',
      message:
        'Crossings are missed while the app is closed. Set Location to “Always”.',
    },
    notRegistered: {
      title: 'Some geofences are not being watched',
      message:
        'The phone did not accept them. Refresh, and restart the phone if this stays.',
    },
    battery: {
      title: 'Battery saving may pause monitoring',
      message: 'Set this app to “Unrestricted” or “Don’t optimise”.',
    },
    noNotifications: {
      title: 'Notifications are off',
      message: 'Crossings are recorded, but you are not told about them.',
    },
  },
  delivery: {
    offline: 'Events wait on this phone until the server can be reached.',
    unwritable: 'The phone’s storage is full',
    unwritableHint: 'Free some space, so that new events can be kept.',
    refused_one: '1 event was refused',
    refused_other: '{{count}} events were refused',
    refusal: '{{reason}} ({{times}})',
    dismiss: 'Dismiss',
  },
  browser: {
    title: 'Monitoring needs the phone app',
    message:
      'A browser shows your history only. You can be signed in on one device at a time, so sign in on your phone again to resume monitoring.',
  },
  history: {
    tab: 'History',
    title: 'Your history',
    none: 'No entries or exits',
    noneHint: 'Your crossings appear here once they have been sent.',
    recent: 'Last {{days}} days',
    range: '{{from}} to {{to}}',
    earlier: 'Earlier days',
    later: 'Later days',
    queued_one: '1 event is waiting to be sent, and is not listed yet.',
    queued_other:
      '{{count}} events are waiting to be sent, and are not listed yet.',
  },
  notice: {
    dismiss: 'Dismiss notification',
    siteSettings:
      'Allow notifications in this site’s settings, beside the address bar.',
  },
} as const;
