import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { VectorLayer } from '../../components/drawing/vector-layer';
import { createSmoothPath, type Size, type Stroke } from '../../domain/stroke-geometry';
import { themes } from '../../ui/tokens';

const lineWidthFraction = 1 / 120;

interface SignatureInkProps {
  strokes: readonly Stroke[];
  contentSize: Size;
}

/** Dark in both themes. */
export function SignatureInk({ strokes, contentSize }: SignatureInkProps): ReactElement {
  return (
    <VectorLayer contentSize={contentSize}>
      {strokes.map((stroke, index) => (
        <Path
          key={index}
          d={createSmoothPath(stroke)}
          stroke={themes.light.colors.text}
          strokeWidth={contentSize.width * lineWidthFraction}
        />
      ))}
    </VectorLayer>
  );
}
