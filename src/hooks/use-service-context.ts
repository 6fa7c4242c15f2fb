import { createContext, useContext } from 'react';

import type { Platform } from '../platform/platform';
import type { ServiceContext } from '../services/service-context';

export const ServiceReactContext = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  const context = useContext(ServiceReactContext);
  if (!context) throw new Error('useServiceContext requires a ServiceReactContext ancestor');
  return context;
}

export function usePlatform(): Platform {
  return useServiceContext().platform;
}
