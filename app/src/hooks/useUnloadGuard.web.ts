import { useEffect } from 'react';

/** Has the browser ask before a page with unsaved changes is closed or reloaded. */
export function useUnloadGuard(hasChanges: boolean) {
  useEffect(() => {
    const ask = (event: Event) => hasChanges && event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasChanges]);
}
