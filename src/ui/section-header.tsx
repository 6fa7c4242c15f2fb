import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Row } from './stack';
import { Text } from './text';
import { spacing, type ColorRole } from './tokens';

interface SectionHeaderProps {
  title: string;
  color?: ColorRole;
  action?: Omit<ButtonProps, 'variant' | 'size' | 'style'>;
}

export function SectionHeader({ title, color, action }: SectionHeaderProps): ReactElement {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text variant="heading" color={color} isHeading>
        {title}
      </Text>
      {action && <Button {...action} variant="plain" size="compact" style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: spacing.xxl },
  // Cancels the button's padding so that its label aligns with the content edge.
  action: { marginRight: -spacing.sm },
});
