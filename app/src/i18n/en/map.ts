export default {
  label: 'Map of the geofences',
  pin: 'Centre of the geofence',
  missing: {
    title: 'No map in this build',
    message:
      'The app was built without a Maps key. Geofences still work: place them by search or by coordinates.',
  },
} as const;
