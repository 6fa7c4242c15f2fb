import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './double-tap-guard';
import { useTheme } from './theme';
import { ToastProvider } from './toast';

interface OverlayController {
  /**
   * Shows a `Sheet` or `Dialog` and resolves with the argument of `close`, or with undefined when
   * dismissed. `render` runs once, so state and hooks belong in the component that it returns.
   * With `isDismissible` false, the scrim and the Android back button do not close the layer.
   * With `confirmDismiss`, they close it only if that function resolves with true.
   */
  showOverlay: <Result = void>(
    render: (close: (result?: Result) => void) => ReactNode,
    options?: { isDismissible?: boolean; confirmDismiss?: () => Promise<boolean> },
  ) => Promise<Result | undefined>;
}

interface Layer {
  id: number;
  content: ReactNode;
  /** Undefined for a layer that is not dismissible. */
  dismiss?: () => void;
}

const OverlayContext = createContext<OverlayController | null>(null);

/**
 * Renders overlays in the view tree rather than in a React Native Modal, because iOS can neither
 * stack modals nor present a share sheet over one that is being dismissed. Overlay content reads
 * only the contexts above this provider.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layer[]>([]);
  const nextLayerId = useRef(0);
  const topLayer = layers.at(-1);

  const controller = useMemo<OverlayController>(
    () => ({
      showOverlay: (render, { isDismissible = true, confirmDismiss } = {}) =>
        new Promise((resolve) => {
          const id = nextLayerId.current++;
          const close: Parameters<typeof render>[0] = (result) => {
            setLayers((current) => current.filter((layer) => layer.id !== id));
            resolve(result);
          };
          const dismiss = async (): Promise<void> => {
            if (!confirmDismiss || (await confirmDismiss())) close();
          };
          const layer = {
            id,
            content: render(close),
            dismiss: isDismissible ? () => void dismiss() : undefined,
          };
          Keyboard.dismiss();
          setLayers((current) => [...current, layer]);
        }),
    }),
    [],
  );

  // The most recent listener runs first, so subscribing on open takes priority over the navigator.
  useEffect(() => {
    if (topLayer === undefined || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topLayer.dismiss?.();
      return true;
    });
    return () => subscription.remove();
  }, [topLayer]);

  return (
    <OverlayContext value={controller}>
      <View style={styles.root}>
        <DoubleTapGuard>
          <ToastProvider>
            <View style={styles.root} collapsable={false} aria-hidden={topLayer !== undefined}>
              {children}
            </View>
            {layers.map((layer) => (
              <OverlayLayer key={layer.id} layer={layer} isTop={layer === topLayer} />
            ))}
          </ToastProvider>
        </DoubleTapGuard>
      </View>
    </OverlayContext>
  );
}

function OverlayLayer({ layer, isTop }: { layer: Layer; isTop: boolean }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already includes.
      keyboardVerticalOffset={-insets.bottom}
      style={StyleSheet.absoluteFill}
      collapsable={false}
      aria-hidden={!isTop}
      onAccessibilityEscape={layer.dismiss}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={layer.dismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      {layer.content}
    </KeyboardAvoidingView>
  );
}

export function useOverlay(): OverlayController {
  const controller = useContext(OverlayContext);
  if (controller === null) throw new Error('useOverlay requires an OverlayProvider ancestor');
  return controller;
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
