import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import type { Services } from './services/context';
import { createRuntime } from './state/runtime';
import { RuntimeProvider } from './state/RuntimeProvider';

const routeContext = require.context('../app', true, /\.tsx$/);

export function registerApp(services: Services): void {
  const runtime = createRuntime(services);

  function App() {
    return (
      <RuntimeProvider services={services} runtime={runtime}>
        <ExpoRoot context={routeContext} />
      </RuntimeProvider>
    );
  }

  registerRootComponent(App);
}
