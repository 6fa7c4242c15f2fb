import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';

import type { DeviceScope } from '../services/pin/pin-guard';
import {
  revokeOtherPinScopes,
  revokePinScopesAfterBackground,
} from '../services/pin/revoke-pin-scopes';
import { useServiceContext } from './use-service-context';

/**
 * Returns the audit that the user is in, or the device-wide scope of the open screen. A screen
 * without an audit, such as a location's editor, belongs to the screen beneath it.
 */
function getOpenScope(stackRoutes: readonly Route<string>[]): string | null {
  for (const { name, params } of [...stackRoutes].reverse()) {
    if (name === 'Tabs') return null;
    if (name === 'SeveritySettings') return 'severities' satisfies DeviceScope;
    if (params && 'auditId' in params) return String(params.auditId);
  }
  return null;
}

/** The returned function ends every PIN authorization except that of the open screen. */
export function useRevokeStalePinScopes(): () => void {
  const context = useServiceContext();
  const navigation = useContext(NavigationContainerRefContext);
  return useCallback(
    () => revokeOtherPinScopes(context, getOpenScope(navigation?.getRootState()?.routes ?? [])),
    [context, navigation],
  );
}

/** Ends PIN authorizations on navigation and after time in the background. Call it once. */
export function usePinExpiry(): void {
  const context = useServiceContext();
  const navigation = useContext(NavigationContainerRefContext);
  const revokeStalePinScopes = useRevokeStalePinScopes();
  useEffect(
    () => navigation?.addListener('state', revokeStalePinScopes),
    [navigation, revokeStalePinScopes],
  );
  useEffect(() => revokePinScopesAfterBackground(context), [context]);
}
