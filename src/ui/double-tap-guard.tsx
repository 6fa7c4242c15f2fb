import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const doubleTapIntervalMs = 300;

const BlockTouchesContext = createContext<() => void>(() => undefined);

/**
 * Absorbs the second tap of a double tap, which would otherwise press whatever the first one
 * brought under the finger. Mounted by `OverlayProvider`.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isBlocking, setIsBlocking] = useState(false);
  const blockTouches = useCallback(() => setIsBlocking(true), []);

  useEffect(() => {
    if (!isBlocking) return;
    const timeout = setTimeout(() => setIsBlocking(false), doubleTapIntervalMs);
    return () => clearTimeout(timeout);
  }, [isBlocking]);

  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {isBlocking && (
        <View
          testID="touch-shield"
          aria-hidden
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </BlockTouchesContext>
  );
}

/** The returned function makes the app ignore touches for `doubleTapIntervalMs`. */
export function useBlockTouches(): () => void {
  return useContext(BlockTouchesContext);
}
