import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/features/shell/AppProviders';
import type { AppDependencies } from '@/state/AppDependencies';

const routeContext = require.context('./app', true, /\.tsx$/);

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
