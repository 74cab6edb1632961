import { useEffect, useState } from 'react';

export type LookupRequest<Value> = (signal: AbortSignal) => Promise<Value>;

type Outcome<Value> =
  { status: 'idle' | 'loading' | 'failed'; value?: undefined } | { status: 'loaded'; value: Value };

export type Lookup<Value> = Outcome<Value> & { retry: () => void };

/** Sends `request` whenever its identity changes. An earlier request is aborted and never shown. */
export function useLookup<Value>(request: LookupRequest<Value> | null): Lookup<Value> {
  const [settled, setSettled] = useState<{
    request: LookupRequest<Value>;
    outcome: Outcome<Value>;
  }>();
  const outcome = settled?.request === request ? settled.outcome : undefined;
  const pendingRequest = outcome ? null : request;

  useEffect(() => {
    if (!pendingRequest) return;
    const controller = new AbortController();
    const settle = (result: Outcome<Value>): void => {
      if (!controller.signal.aborted) setSettled({ request: pendingRequest, outcome: result });
    };
    pendingRequest(controller.signal).then(
      (value) => settle({ status: 'loaded', value }),
      () => settle({ status: 'failed' }),
    );
    return () => controller.abort();
  }, [pendingRequest]);

  return {
    ...(outcome ?? { status: request ? 'loading' : 'idle' }),
    retry: () => setSettled(undefined),
  };
}
