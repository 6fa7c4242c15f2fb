import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './icon-button';
import { Row } from './stack';
import { Text } from './text';
import { sizes, spacing } from './tokens';

export interface ScreenHeaderProps {
  title?: string;
  /** Shows a "Back" button. */
  onBack?: () => void;
  /** Shows a "Close" button, for an editor or a modal flow. */
  onClose?: () => void;
  /** Trailing `IconButton`s or compact `Button`s. */
  actions?: ReactNode;
}

export function LargeHeader({ title, actions }: ScreenHeaderProps): ReactElement {
  return (
    <Row style={[styles.header, styles.largeHeader]} justify="space-between">
      <Text variant="largeTitle" isHeading maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Row gap="none">{actions}</Row>
    </Row>
  );
}

export function CompactHeader({
  title,
  onBack,
  onClose,
  actions,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row gap="xs" style={styles.header}>
      <Row gap="none" style={styles.side}>
        {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
        {onClose && <IconButton icon="x" label="Close" onPress={onClose} />}
      </Row>
      {!!title && (
        <Text
          variant="heading"
          align="center"
          isHeading
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
      )}
      <Row gap="none" justify="flex-end" style={styles.side}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.primaryTouchTarget, paddingHorizontal: spacing.xs },
  largeHeader: { paddingLeft: spacing.lg },
  side: { flexGrow: 1, minWidth: sizes.touchTarget },
});
