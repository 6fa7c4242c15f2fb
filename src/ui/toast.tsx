import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Row } from './stack';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radii, shadows, spacing } from './tokens';

interface ToastController {
  /** Shows a short confirmation, replacing the current one. Report errors in a dialog or banner. */
  showToast: (message: string, icon?: IconName) => void;
}

const toastDurationMs = 3000;

/** Keeps the toast above a bottom bar or tab bar. */
const toastBottomOffset = 140;

const ToastContext = createContext<ToastController | null>(null);

/** Mounted by `OverlayProvider`. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; icon: IconName } | null>(null);
  const controller = useMemo<ToastController>(
    () => ({ showToast: (message, icon = 'circle-check') => setToast({ message, icon }) }),
    [],
  );

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), toastDurationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      {children}
      {toast && (
        <View style={[styles.container, { bottom: insets.bottom + toastBottomOffset }]}>
          <Row accessible role="status" style={styles.toast}>
            <Icon name={toast.icon} size={20} color="inverse" />
            <Text variant="label" color="inverse">
              {toast.message}
            </Text>
          </Row>
        </View>
      )}
    </ToastContext>
  );
}

export function useToast(): ToastController {
  const controller = useContext(ToastContext);
  if (controller === null) throw new Error('useToast requires an OverlayProvider ancestor');
  return controller;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
}));
