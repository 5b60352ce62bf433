const GRANTS = {
  ACCESS_COARSE_LOCATION: 'approximate',
  ACCESS_FINE_LOCATION: 'precise',
  ACCESS_BACKGROUND_LOCATION: 'always',
  POST_NOTIFICATIONS: 'notifications',
  LOCATION_WHEN_IN_USE: 'approximate',
  LOCATION_ALWAYS: 'always',
};

/** RNPermissions. The person grants whatever is in `phone.willGrant`, and refuses the rest for good. */
export function fakePermissions(phone) {
  const refused = new Set<string>();
  const grantOf = (permission: string) => GRANTS[permission.split('.').at(-1)!];

  function statusOf(grant: string) {
    if (phone.os === 'ios') {
      if (grant !== 'notifications' && !phone.locationOn) {
        return 'blocked';
      }
      return phone.held[grant]
        ? 'granted'
        : refused.has(grant)
          ? 'blocked'
          : 'denied';
    }
    if (grant === 'always' && phone.apiLevel < 29) {
      return 'unavailable';
    }
    // Android's check never says `blocked`.
    return phone.held[grant] ? 'granted' : 'denied';
  }

  function prompt(grants: string[]) {
    phone.prompts.push(grants.join('+'));
    return grants.map(grant => {
      phone.held[grant] ||= phone.willGrant.includes(grant);
      if (!phone.held[grant]) {
        refused.add(grant);
      }
      return phone.held[grant] ? 'granted' : 'blocked';
    });
  }

  const byName = (names: string[], answers: string[]) =>
    Object.fromEntries(names.map((name, index) => [name, answers[index]]));

  return {
    check: async name => statusOf(grantOf(name)),
    checkMultiple: async names =>
      byName(names, names.map(grantOf).map(statusOf)),
    checkNotifications: async () => ({ status: statusOf('notifications') }),
    // The iOS prompt has its own switch for precision.
    request: async name =>
      prompt(
        name.endsWith('WHEN_IN_USE')
          ? ['approximate', 'precise']
          : [grantOf(name)],
      )[0],
    requestMultiple: async names => byName(names, prompt(names.map(grantOf))),
    requestNotifications: async () => ({
      status: prompt(['notifications'])[0],
    }),
    openSettings: async page => phone.settingsOpened.push(page),
  };
}
