import { useEffect, useRef, useState } from 'react';

import { NoRouteError } from '@/store/routeThunks';

export type RouteRequestStatus = 'idle' | 'pending' | 'offline' | 'noRoute';

type RouteTask = (signal: AbortSignal) => Promise<void>;

export interface RouteRequest {
  status: RouteRequestStatus;
  /** Aborts the task in progress, if any. */
  start: (task: RouteTask) => void;
  /** Aborts the task in progress and forgets a failure. */
  cancel: () => void;
}

/** Runs one routing task at a time, and reports how the latest one went. */
export function useRouteRequest(): RouteRequest {
  const [status, setStatus] = useState<RouteRequestStatus>('idle');
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(task: RouteTask): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStatus('pending');
    const finalStatus = await task(signal).then(
      () => 'idle' as const,
      (error) => (error instanceof NoRouteError ? 'noRoute' : 'offline'),
    );
    if (!signal.aborted) setStatus(finalStatus);
  }

  return {
    status,
    start: (task) => void runTask(task),
    cancel() {
      controllerRef.current?.abort();
      setStatus('idle');
    },
  };
}
