import { useCallback, useState } from 'react';

interface RequestState<Data> {
  data?: Data;
  error?: unknown;
  isPending: boolean;
}

/** Tracks the latest call of `send`, like a TanStack Query mutation, which the page omits for size. */
export function useRequest<Data>() {
  const [state, setState] = useState<RequestState<Data>>({ isPending: false });
  const send = useCallback((request: Promise<Data>) => {
    setState({ isPending: true });
    request.then(
      (data) => setState({ data, isPending: false }),
      (error: unknown) => setState({ error, isPending: false }),
    );
  }, []);
  return { ...state, send };
}
