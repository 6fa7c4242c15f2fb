import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MarkupTool } from '../../domain/markup-geometry';
import type { MarkupColor } from '../../domain/records/markup';
import { Icon } from '../../ui/icon';
import type { IconName } from '../../ui/icons';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { markupColors, radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export interface ToolSelection {
  tool: MarkupTool;
  color: MarkupColor;
}

const colorOptions: { color: MarkupColor; label: string }[] = [
  { color: 'red', label: 'Red' },
  { color: 'yellow', label: 'Yellow' },
  { color: 'white', label: 'White' },
];

const toolOptions: { tool: MarkupTool; label: string; icon: IconName }[] = [
  { tool: 'pen', label: 'Pen', icon: 'pen' },
  { tool: 'arrow', label: 'Arrow', icon: 'arrow-up-right' },
  { tool: 'rectangle', label: 'Box', icon: 'square' },
  { tool: 'text', label: 'Text', icon: 'type' },
];

interface MarkupToolbarProps {
  selection: ToolSelection;
  onChange: (selection: ToolSelection) => void;
}

export function MarkupToolbar({ selection, onChange }: MarkupToolbarProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <Row role="radiogroup" aria-label="Colour" justify="center" gap="md">
        {colorOptions.map(({ color, label }) => (
          <Touchable
            key={color}
            role="radio"
            label={label}
            aria-checked={color === selection.color}
            onPress={() => onChange({ ...selection, color })}
            style={[styles.swatchRing, color === selection.color && styles.selectedRing]}
          >
            <View style={[styles.swatch, { backgroundColor: markupColors[color].color }]} />
          </Touchable>
        ))}
      </Row>
      <Row role="radiogroup" aria-label="Tool" align="stretch" gap="xs">
        {toolOptions.map(({ tool, label, icon }) => {
          const isSelected = tool === selection.tool;
          const contentColor = isSelected ? 'info' : 'primary';
          return (
            <Touchable
              key={tool}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => onChange({ ...selection, tool })}
              style={[styles.tool, isSelected && styles.selectedTool]}
            >
              <Icon name={icon} size={24} color={contentColor} />
              <Text variant="captionStrong" color={contentColor} maxFontSizeMultiplier={1.6}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  swatchRing: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  selectedRing: { borderColor: colors.text },
  swatch: { flex: 1, borderRadius: radii.pill },
  tool: {
    flex: 1,
    minHeight: sizes.primaryTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedTool: { borderColor: colors.accent, backgroundColor: tones.info.fill },
}));
