import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Path } from 'react-native-svg';

import { createShapePath, getMarkupMetrics, type LabelShape } from '../../domain/markup-geometry';
import type { MarkupShape } from '../../domain/records/markup';
import type { Size } from '../../domain/stroke-geometry';
import { fontFamilies, markupColors } from '../../ui/tokens';
import { VectorLayer } from '../drawing/vector-layer';

interface MarkupLayerProps {
  markup: readonly MarkupShape[];
  photoSize: Size;
  /** Points per pixel of the photo. */
  scale: number;
}

/** Covers its parent, which shows the photo. The annotator and the saved image both use it. */
export function MarkupLayer({ markup, photoSize, scale }: MarkupLayerProps): ReactElement {
  const { lineWidth, outlineWidth } = getMarkupMetrics(photoSize);
  const lineShapes = markup.filter((shape) => shape.tool !== 'text');
  const labelShapes = markup.filter((shape) => shape.tool === 'text');
  return (
    <>
      <VectorLayer contentSize={photoSize}>
        {lineShapes.map((shape, index) => {
          const path = createShapePath(shape, photoSize);
          const { color, outline } = markupColors[shape.color];
          return (
            <Fragment key={index}>
              <Path d={path} stroke={outline} strokeWidth={outlineWidth} />
              <Path d={path} stroke={color} strokeWidth={lineWidth} />
            </Fragment>
          );
        })}
      </VectorLayer>
      {labelShapes.map((shape, index) => (
        <MarkupLabel key={index} shape={shape} photoSize={photoSize} scale={scale} />
      ))}
    </>
  );
}

interface MarkupLabelProps extends Omit<MarkupLayerProps, 'markup'> {
  shape: LabelShape;
}

/**
 * The spacers divide the free space in the ratio of `shape.position`. The label therefore covers
 * that position and stays inside the photo, without its text being measured.
 */
function MarkupLabel({ shape, photoSize, scale }: MarkupLabelProps): ReactElement {
  const { x, y } = shape.position;
  const { color, outline } = markupColors[shape.color];
  const fontSize = getMarkupMetrics(photoSize).fontSize * scale;
  const frameStyle = {
    paddingHorizontal: fontSize * 0.5,
    paddingVertical: fontSize * 0.2,
    borderRadius: fontSize * 0.4,
    borderWidth: fontSize * 0.08,
    borderColor: outline,
    backgroundColor: color,
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={{ flexGrow: y }} />
      <View style={styles.row}>
        <View style={{ flexGrow: x }} />
        <View style={[styles.frame, frameStyle]}>
          <Text
            allowFontScaling={false}
            style={[styles.text, { color: outline, fontSize, lineHeight: fontSize * 1.25 }]}
          >
            {shape.text}
          </Text>
        </View>
        <View style={{ flexGrow: photoSize.width - x }} />
      </View>
      <View style={{ flexGrow: photoSize.height - y }} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  frame: { maxWidth: '80%' },
  text: { fontFamily: fontFamilies.bold, textAlign: 'center' },
});
