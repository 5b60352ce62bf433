import { i18n } from '../i18n';

// A namespace of its own, added here so that no phone bundle holds these words.
const simulator = {
  elsewhere: {
    title: 'This phone is open in another tab',
    message: 'It runs in one place at a time, and keeps its data as it moves.',
    action: 'Use it here',
  },
  bar: {
    online: 'Online',
    offline: 'Offline',
    notices: 'Notifications: {{total}}',
    controls: 'Controls',
  },
  shade: { title: 'Notifications', none: 'No notifications' },
  prompt: {
    precise: 'Allow this app to use your location?',
    background: 'Allow this app to use your location all the time?',
    notifications: 'Allow this app to send notifications?',
    allow: 'Allow',
    approximate: 'Approximate only',
    deny: 'Don’t allow',
  },
  controls: {
    title: 'Phone simulator',
    position: 'Where the phone is',
    pin: 'The phone’s position',
    mapHint: 'You can also tap the map, or drag the dot.',
    noFences: 'Once a member has signed in, their geofences appear here.',
    enter: 'Walk in',
    exit: 'Walk out',
    enterFence: 'Walk into {{name}}',
    exitFence: 'Walk out of {{name}}',
    world: 'Network, time and power',
    network: 'Network',
    advance: 'Let 10 minutes pass',
    restart: 'Restart the phone',
    advanceFailed: 'The server cannot be reached, so its clock did not move.',
    settings: 'Phone settings',
    locationOn: 'Location services',
    anyLocation: 'Location permission',
    precise: 'Precise location',
    background: 'Always allow location',
    notifications: 'Notifications',
    batteryRestricted: 'Battery saver',
  },
  demo: {
    lead: 'Two simulated phones run the real app against the real server.',
    signIn: 'Sign in on both phones',
    signInHint: 'The code is 123456. Click a number to copy it.',
    copied: 'Copied',
    openTab: 'Open a phone for {{name}} in its own tab',
    cross: 'Cross a geofence',
    crossHint:
      'Allow the permissions, and the admin’s notifications. Then press Walk in: the admin is alerted.',
    offline: 'Go offline',
    offlineHint:
      'Switch Network off, walk out, let 10 minutes pass and switch it on. The exit reaches History once, marked delayed, with no alert.',
    limit: 'Take a permission away',
    limitHint:
      'Switch off Always allow location. The member’s status and the admin’s Members list show Limited.',
    member: 'Member’s phone',
    admin: 'Admin’s phone',
  },
} as const;

declare module 'i18next' {
  interface ResourceNamespaceMap {
    simulator: typeof simulator;
  }
}

i18n.addResourceBundle('en', 'simulator', simulator);

export const t = i18n.getFixedT(null, 'simulator');
