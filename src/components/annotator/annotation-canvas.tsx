import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createLineShape } from '../../domain/markup-geometry';
import type { MarkupShape } from '../../domain/records/markup';
import type { PhotoContent } from '../../domain/records/photo';
import { getFitScale, scaleSize, type Size, type Stroke } from '../../domain/stroke-geometry';
import { useOverlay } from '../../ui/overlay';
import { DrawingSurface } from '../drawing/drawing-surface';
import { StoredImage } from '../stored-image';
import { LabelDialog } from './label-dialog';
import { MarkupLayer } from './markup-layer';
import type { ToolSelection } from './markup-toolbar';

interface AnnotationCanvasProps {
  photo: PhotoContent;
  markup: readonly MarkupShape[];
  selection: ToolSelection;
  viewportSize: Size;
  isDisabled: boolean;
  onAddShape: (shape: MarkupShape) => void;
}

/** Shows the original with `markup` on top, and turns strokes into shapes. */
export function AnnotationCanvas({
  photo,
  markup,
  selection: { tool, color },
  viewportSize,
  isDisabled,
  onAddShape,
}: AnnotationCanvasProps): ReactElement {
  const { showOverlay } = useOverlay();
  const scale = getFitScale(photo, viewportSize);

  function createShape(stroke: Stroke): MarkupShape | null {
    return tool === 'text' ? null : createLineShape({ tool, color }, stroke, photo);
  }

  async function requestLabel(stroke: Stroke): Promise<MarkupShape | null> {
    const position = stroke.at(-1);
    const text = await showOverlay<string>((close) => <LabelDialog onClose={close} />);
    return position && text ? { tool: 'text', color, position, text } : null;
  }

  async function addStroke(stroke: Stroke): Promise<void> {
    const shape = tool === 'text' ? await requestLabel(stroke) : createShape(stroke);
    if (shape) onAddShape(shape);
  }

  function renderStroke(stroke: Stroke): ReactElement | null {
    const shape = createShape(stroke);
    return shape && <MarkupLayer markup={[shape]} photoSize={photo} scale={scale} />;
  }

  return (
    <View style={[styles.canvas, scaleSize(photo, scale)]}>
      <StoredImage path={photo.filePath} style={StyleSheet.absoluteFill} />
      <MarkupLayer markup={markup} photoSize={photo} scale={scale} />
      <DrawingSurface
        label="Drawing area"
        contentSize={photo}
        isDisabled={isDisabled}
        renderStroke={renderStroke}
        onStrokeEnd={(stroke) => void addStroke(stroke)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { alignSelf: 'center' } });
