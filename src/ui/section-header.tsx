import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Row } from './stack';
import { Text } from './text';
import { spacing } from './tokens';

interface SectionHeaderProps {
  title: string;
  action?: Omit<ButtonProps, 'variant' | 'size' | 'style'>;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row wrap justify="space-between" style={action ? styles.withAction : styles.withoutAction}>
      <Text variant="heading" isHeading>
        {title}
      </Text>
      {action && <Button {...action} variant="plain" size="compact" style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The margins adjust the parent's gap, so that the title is nearer its own group.
  withAction: { marginBottom: -spacing.md, rowGap: 0 },
  withoutAction: { marginTop: spacing.md, marginBottom: -spacing.xs },
  // Cancels the button's padding so that its label aligns with the content edge.
  action: { marginRight: -spacing.sm },
});
