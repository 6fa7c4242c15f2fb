import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';

import { App } from '../src/app';
import { createBrowserPlatform } from './browser-platform';
import { startScenarioRunner } from './scenario-runner/run-scenario';
import { openPersistentEntryStore } from './stand-ins/entry-store';
import { simulateFontScale } from './stand-ins/font-scale';
import { suppressClicksAfterGestures } from './stand-ins/gesture-clicks';

async function startPreview(render: (element: ReactElement | null) => void): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  simulateFontScale(Number(parameters.get('fontScale') ?? 1));
  suppressClicksAfterGestures();
  if (parameters.has('scenario')) return startScenarioRunner(render);

  const entryStore = await openPersistentEntryStore(parameters.get('device') ?? 'default');
  const clock = { getEpochMs: Date.now };
  const platform = await createBrowserPlatform(entryStore, clock, { persistAfterCommit: true });
  render(<App platform={platform} />);
}

function Preview(): ReactElement | null {
  const [element, setElement] = useState<ReactElement | null>(null);
  useEffect(() => {
    void startPreview(setElement);
  }, []);
  return element;
}

registerRootComponent(Preview);
