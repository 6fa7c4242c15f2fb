import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingSurface } from '../../components/drawing/drawing-surface';
import { signaturePadSize } from '../../domain/signature-drawing';
import type { Stroke } from '../../domain/stroke-geometry';
import { Text } from '../../ui/text';
import { ThemeProvider } from '../../ui/theme';
import { radii, spacing, themes } from '../../ui/tokens';
import { SignatureInk } from './signature-ink';

interface SignaturePadProps {
  strokes: readonly Stroke[];
  isDisabled: boolean;
  onStrokeEnd: (stroke: Stroke) => void;
}

/** White in both themes. */
export function SignaturePad({ strokes, ...surfaceProps }: SignaturePadProps): ReactElement {
  return (
    <ThemeProvider preference="light">
      <View style={styles.pad}>
        <View style={styles.guideLine}>
          <Text variant="caption" color="secondary" align="center" maxFontSizeMultiplier={1.4}>
            Sign above the line
          </Text>
        </View>
        <SignatureInk strokes={strokes} contentSize={signaturePadSize} />
        <DrawingSurface
          {...surfaceProps}
          label="Signature pad"
          contentSize={signaturePadSize}
          renderStroke={(stroke) => (
            <SignatureInk strokes={[stroke]} contentSize={signaturePadSize} />
          )}
        />
      </View>
    </ThemeProvider>
  );
}

const { colors } = themes.light;

const styles = StyleSheet.create({
  pad: {
    aspectRatio: signaturePadSize.width / signaturePadSize.height,
    overflow: 'hidden',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  guideLine: {
    position: 'absolute',
    top: '68%',
    left: spacing.xl,
    right: spacing.xl,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.controlBorder,
  },
});
