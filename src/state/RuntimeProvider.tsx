import { createContext, use, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { ServicesContext, type Services } from '../services/context';
import type { Runtime } from './runtime';

const RuntimeContext = createContext<Runtime | null>(null);

interface RuntimeProviderProps {
  services: Services;
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({ services, runtime, children }: RuntimeProviderProps) {
  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>{children}</Provider>
      </RuntimeContext>
    </ServicesContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeProvider.');
  return runtime;
}
