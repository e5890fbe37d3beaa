import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import type { Api, ApiReply } from '../api/client';
import type { ApiError } from '../api/errors';
import { runCommand, type CommandResult } from './commands';
import { useRuntime } from './RuntimeProvider';

interface Command<Arguments extends unknown[], Data> {
  run(...commandArguments: Arguments): Promise<CommandResult<Data>>;
  isRunning: boolean;
  error: ApiError | null;
}

/** An online-only write. `request` must take everything that can differ between two runs as its arguments. */
export function useCommand<Arguments extends unknown[], Data>(
  request: (api: Api, ...commandArguments: Arguments) => Promise<ApiReply<Data>>,
): Command<Arguments, Data> {
  const runtime = useRuntime();
  const [runningCount, setRunningCount] = useState(0);
  const [error, setError] = useState<ApiError | null>(null);
  // A key stays until its outcome is known, so a double tap or a retry after a lost reply has one effect.
  const keysByArguments = useRef(new Map<string, string>());

  async function run(...commandArguments: Arguments): Promise<CommandResult<Data>> {
    const serializedArguments = JSON.stringify(commandArguments);
    const key = keysByArguments.current.get(serializedArguments) ?? randomUUID();
    keysByArguments.current.set(serializedArguments, key);
    setError(null);
    setRunningCount((count) => count + 1);
    const result = await runCommand(runtime, key, (api) => request(api, ...commandArguments));
    const isOutcomeKnown = result.ok || (!result.error.isTransient && result.error.status < 500);
    if (isOutcomeKnown) keysByArguments.current.delete(serializedArguments);
    setRunningCount((count) => count - 1);
    setError(result.ok ? null : result.error);
    return result;
  }

  return { run, isRunning: runningCount > 0, error };
}
