import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Size } from '../../domain/stroke-geometry';
import { Screen } from '../../ui/screen';
import type { ScreenHeaderProps } from '../../ui/screen-header';
import { ThemeProvider } from '../../ui/theme';
import { photoColors } from '../../ui/tokens';

interface PhotoScreenProps extends ScreenHeaderProps {
  /** Accessible name. */
  label: string;
  bottomBar: ReactNode;
  /** Receives the size of the black area between the header and `bottomBar`. */
  children: (viewportSize: Size) => ReactNode;
}

/** A full-screen overlay around a photo, dark in both themes. */
export function PhotoScreen({ label, children, ...screenProps }: PhotoScreenProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [viewportSize, setViewportSize] = useState<Size>(windowSize);
  return (
    <ThemeProvider preference="dark">
      <View role="dialog" aria-modal aria-label={label} style={styles.dialog}>
        <Screen layout="fixed" {...screenProps}>
          <View
            role="group"
            aria-label="Photo area"
            style={styles.viewport}
            onLayout={({ nativeEvent: { layout } }) => {
              // The keyboard can leave no room, and Android rejects a font size of 0.
              if (layout.height > 0) setViewportSize(layout);
            }}
          >
            {children(viewportSize)}
          </View>
        </Screen>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1 },
  viewport: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: photoColors.backdrop,
  },
});
