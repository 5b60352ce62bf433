import { useRef, useState } from 'react';
import { useFailureText } from '../../hooks/useFailureText';

/** Runs one request at a time, and keeps the words for its failure. */
export function useAttempt() {
  const describe = useFailureText();
  const isRunning = useRef(false);
  const [state, setState] = useState<{
    busy?: boolean;
    failure?: ReturnType<typeof describe>;
  }>({});

  async function attempt(request: () => Promise<unknown>) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setState({ busy: true });
    try {
      await request();
      setState({});
    } catch (error) {
      setState({ failure: describe(error) });
    }
    isRunning.current = false;
  }

  return { ...state, attempt };
}
