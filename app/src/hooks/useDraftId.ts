import { useState } from 'react';
import { useRuntime } from './useRuntime';

/** Lasts as long as the form, so that the server knows a second Save from a second record. */
export function useDraftId() {
  const { device } = useRuntime();
  const [draftId] = useState(device.newId);
  return draftId;
}
