import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '../../domain/records/markup';
import { toContentPoint, type Size, type Stroke } from '../../domain/stroke-geometry';

interface DrawingSurfaceProps {
  /** Accessible name. */
  label: string;
  /** The coordinate system of the strokes. It spans the whole surface. */
  contentSize: Size;
  isDisabled: boolean;
  /** Draws the unfinished stroke. A movement re-renders nothing else. */
  renderStroke: (stroke: Stroke) => ReactNode;
  onStrokeEnd: (stroke: Stroke) => void;
}

/** Covers its parent and records one-finger drags and taps. */
export function DrawingSurface({
  label,
  contentSize,
  isDisabled,
  renderStroke,
  onStrokeEnd,
}: DrawingSurfaceProps): ReactElement {
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);
  // Several gesture events can arrive before the next render, so they read this ref.
  const strokeRef = useRef<Stroke>([]);
  const viewSizeRef = useRef(contentSize);

  const gesture = useMemo(() => {
    function updateStroke(stroke: Stroke): void {
      strokeRef.current = stroke;
      setActiveStroke(stroke);
    }

    function appendPoint(position: Point): void {
      const point = toContentPoint(position, viewSizeRef.current, contentSize);
      updateStroke([...strokeRef.current, point]);
    }

    // A second finger or the system's back swipe cancels the gesture, and must leave no mark.
    function discardCancelledStroke(_event: unknown, isCompleted: boolean): void {
      if (!isCompleted) updateStroke([]);
    }

    function finishStroke(): void {
      if (strokeRef.current.length > 0) onStrokeEnd(strokeRef.current);
      updateStroke([]);
    }

    // With minDistance 0 the pan activates before an enclosing scroll view can start to scroll.
    // A tap may never activate it, but always reaches onBegin and onFinalize.
    return Gesture.Pan()
      .withTestId(label)
      .enabled(!isDisabled)
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(appendPoint)
      .onStart(appendPoint)
      .onUpdate(appendPoint)
      .onEnd(discardCancelledStroke)
      .onFinalize(finishStroke);
  }, [label, contentSize, isDisabled, onStrokeEnd]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityHint="Double-tap and hold, then drag to draw."
        collapsable={false}
        onLayout={({ nativeEvent }) => (viewSizeRef.current = nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      >
        {activeStroke.length > 0 && renderStroke(activeStroke)}
      </View>
    </GestureDetector>
  );
}
