import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { Size } from '../../domain/stroke-geometry';

interface VectorLayerProps {
  contentSize: Size;
  /** SVG paths in the coordinates of `contentSize`. They are unfilled and have round ends. */
  children: ReactNode;
}

/** Covers its parent and ignores touches. */
export function VectorLayer({ contentSize, children }: VectorLayerProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${contentSize.width} ${contentSize.height}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
