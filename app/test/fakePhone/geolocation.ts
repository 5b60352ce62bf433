/** RNBackgroundGeolocation, as its open wrapper and its documentation describe it. */
export function fakeGeolocation(phone) {
  const library = {
    config: {},
    enabled: false,
    geofences: new Map(),
    /** Set by `ready`; lost with the process, and on Android with the activity. */
    hasListeners: false,
    /** iOS keeps an event until `ready`. */
    held: [] as unknown[],
    openTasks: new Set<number>(),
    /** Answers to `getCurrentPosition`, before it falls back on the phone's position. */
    answers: [] as unknown[],
  };
  let lastTask = 0;

  function promptIfShort() {
    const expected = library.config.geolocation?.locationAuthorizationRequest;
    if (
      !phone.held.precise ||
      (expected !== 'WhenInUse' && !phone.held.always)
    ) {
      phone.prompts.push('geolocation library');
    }
  }
  const state = async () => ({ enabled: library.enabled });

  const module = {
    async ready(config) {
      library.config = config;
      library.hasListeners = true;
      if (library.enabled) {
        promptIfShort();
      }
      library.held.splice(0).forEach(event => phone.emit('geofence', event));
    },
    setConfig: async config => (library.config = config),
    getState: state,
    async startGeofences() {
      promptIfShort();
      library.enabled = true;
    },
    stop: async () => (library.enabled = false),
    addGeofences: async added =>
      added.forEach(fence => library.geofences.set(fence.identifier, fence)),
    removeGeofences: async ids =>
      ids.length
        ? ids.forEach(id => library.geofences.delete(id))
        : library.geofences.clear(),
    getGeofences: async () => [...library.geofences.values()],
    async getCurrentPosition() {
      promptIfShort();
      const answer = library.answers.shift() ?? locationAt(phone.position);
      return answer instanceof Error ? Promise.reject(answer) : answer;
    },
    getProviderState: async () => ({
      enabled: phone.locationOn,
      accuracyAuthorization: phone.held.precise ? 0 : 1,
    }),
    async beginBackgroundTask() {
      library.openTasks.add(++lastTask);
      return lastTask;
    },
    finish: async id => library.openTasks.delete(id),
    finishHeadlessTask: async () => true,
  };

  /** Sends an event by the road that the platform would take. */
  async function report(name: string, params = {}) {
    if (phone.isHeadless()) {
      await phone.runHeadlessTask('BackgroundGeolocation', { name, params });
    } else if (library.hasListeners) {
      phone.emit(name, params);
    } else if (phone.os === 'ios') {
      library.held.push(params);
    }
  }

  return Object.assign(library, {
    module,
    report,
    cross: (identifier: string, action: 'ENTER' | 'EXIT') =>
      report('geofence', {
        identifier,
        action,
        location: locationAt(phone.position),
      }),
  });
}

export function locationAt(coords, { ageS = 0, satelliteOffsetMs = 0 } = {}) {
  const now = Date.now();
  return {
    coords: { accuracy: 10, ...coords },
    age: ageS,
    recorded_at: new Date(now).toISOString(),
    timestamp: new Date(now - ageS * 1000 + satelliteOffsetMs).toISOString(),
  };
}
