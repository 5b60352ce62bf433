const MOVED_AWAY = '#elsewhere';

/**
 * Two tabs running one phone would overwrite each other's queue, so the newest tab takes the
 * phone and the one before it stands down. Tells whether this tab may run the phone.
 */
export function claimPhone(name: string) {
  return new Promise<boolean>(resolve => {
    if (location.hash === MOVED_AWAY) {
      history.replaceState(null, '', location.search || '?');
      return resolve(false);
    }
    const holdForever = () => new Promise(() => resolve(true));
    navigator.locks
      .request(`phone/${name}`, { steal: true }, holdForever)
      .catch(() => {
        history.replaceState(null, '', MOVED_AWAY);
        location.reload();
      });
  });
}
