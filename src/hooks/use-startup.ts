import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Platform } from '../platform/platform';
import { createServiceContext, type ServiceContext } from '../services/service-context';
import { createQueryClient } from './query-client';
import { readCurrentSettings, type CurrentSettings } from './use-settings';

export interface Launch {
  context: ServiceContext;
  queryClient: QueryClient;
  initialSettings: CurrentSettings;
}

export type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; launch: Launch };

async function createLaunch(platform: Platform): Promise<Launch> {
  const context = await createServiceContext(platform);
  const { storage } = context;
  try {
    const initialSettings = await readCurrentSettings(storage);
    return { context, initialSettings, queryClient: createQueryClient(storage) };
  } catch (error) {
    await storage.close();
    throw error;
  }
}

export function useStartup(platform: Platform): { state: StartupState; retry: () => void } {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const isLoading = state.status === 'loading';
  useEffect(() => {
    if (!isLoading) return;
    createLaunch(platform).then(
      (launch) => setState({ status: 'ready', launch }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [platform, isLoading]);
  return { state, retry: () => setState({ status: 'loading' }) };
}
