import type { ReactElement, ReactNode, Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { scaleSize, type Size } from '../../domain/stroke-geometry';

interface ExportViewProps {
  ref: Ref<View>;
  /** The size of the captured image, in pixels. */
  size: Size;
  testID?: string;
  onLayout?: () => void;
  children: ReactNode;
}

/** Returns the points that one pixel of an exported image occupies in an `ExportView`. */
export function getExportScale(): number {
  return 1 / PixelRatio.get();
}

/**
 * An opaque white view for `viewCapture`. It lies outside the screen, because a transparent or
 * hidden view is captured blank, and `collapsable` makes sure that it has a native view.
 */
export function ExportView({ size, ...viewProps }: ExportViewProps): ReactElement {
  return (
    <View
      {...viewProps}
      aria-hidden
      collapsable={false}
      style={[styles.view, scaleSize(size, getExportScale())]}
    />
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', top: 0, right: '100%', backgroundColor: 'white' },
});
