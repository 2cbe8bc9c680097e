import { type ReactElement, use } from 'react';

import { App } from '@/App';

import { SystemDialogHost } from '../stand-ins/SystemDialogHost';
import { BackgroundPanel } from './BackgroundPanel';
import type { PreviewLaunch } from './launchPreview';
import { ScenarioPicker } from './ScenarioPicker';

/** The app in a phone-sized frame beside the developer panel. A narrow window shows the app alone. */
export function Preview({ launch }: { launch: Promise<PreviewLaunch> }): ReactElement {
  const { standIns, dependencies, scenario, query } = use(launch);
  return (
    <div className="preview">
      <link rel="stylesheet" href="/preview.css" precedence="default" />
      <main className="phone">
        <App dependencies={dependencies} />
        <SystemDialogHost systemUi={standIns.systemUi} />
      </main>
      <aside className="panel">
        <h1>Longlight preview</h1>
        <p>
          Sample data: the position, weather, search, map and camera are stand-ins. Sun times are calculated.
        </p>
        <ScenarioPicker scenario={scenario} launchQuery={query} />
        <BackgroundPanel standIns={standIns} />
      </aside>
    </div>
  );
}
