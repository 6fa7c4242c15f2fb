import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button';
import { IconButton } from './icon-button';
import { Row } from './stack';
import { Text } from './text';
import { radii, sizes, spacing } from './tokens';

export interface ScreenHeaderProps {
  title?: string;
  /** Shows a "Back" button. */
  onBack?: () => void;
  /** Shows a "Close" button, for an editor or a modal flow. */
  onClose?: () => void;
  /** Trailing `IconButton`s or a `HeaderButton`. */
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
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <Row justify="space-between" style={styles.header}>
      <Row gap="none" style={[styles.leading, { width: actionsWidth }]}>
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
      <Row
        gap="none"
        justify="flex-end"
        style={styles.actions}
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {actions}
      </Row>
    </Row>
  );
}

/** A text action of a header, tonal by default, aligned with the content edge. */
export function HeaderButton({
  variant = 'tonal',
  ...buttonProps
}: Omit<ButtonProps, 'size' | 'style'>): ReactElement {
  return (
    <Button
      {...buttonProps}
      variant={variant}
      size="compact"
      style={variant === 'plain' ? styles.plainButton : styles.tintedButton}
    />
  );
}

const styles = StyleSheet.create({
  plainButton: { flexShrink: 1, marginRight: spacing.xs },
  tintedButton: { flexShrink: 1, marginRight: spacing.md, borderRadius: radii.pill },
  header: { minHeight: sizes.primaryTouchTarget, paddingHorizontal: spacing.xs },
  largeHeader: { paddingLeft: spacing.lg },
  // As wide as the actions, which centers the title. It shrinks before a long title wraps.
  leading: { flexShrink: 1000, minWidth: sizes.touchTarget },
  actions: { maxWidth: '55%', minWidth: sizes.touchTarget },
});
