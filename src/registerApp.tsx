import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import type { Services } from './services/context';
import { createRuntime } from './state/runtime';
import { RuntimeProvider } from './state/RuntimeProvider';
import { useWarmup } from './state/useWarmup';

const routeContext = require.context('../app', true, /\.tsx$/);

/** The router evaluates a route's modules when the route first opens, which would delay that tap. */
function* loadRoutes(): Generator<void> {
  for (const key of routeContext.keys()) {
    routeContext(key);
    yield;
  }
}

function RouteWarmup() {
  useWarmup(loadRoutes);
  return null;
}

export function registerApp(services: Services): void {
  const runtime = createRuntime(services);

  function App() {
    return (
      <RuntimeProvider services={services} runtime={runtime}>
        <ExpoRoot context={routeContext} />
        <RouteWarmup />
      </RuntimeProvider>
    );
  }

  registerRootComponent(App);
}
