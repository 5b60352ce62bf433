/** Only a browser has a page that can be closed or reloaded. */
export function useUnloadGuard(_hasChanges: boolean) {}
