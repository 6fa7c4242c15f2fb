import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from './icon-tile';
import type { IconName } from './icons';
import { Illustration, type IllustrationName } from './illustration';
import { Stack } from './stack';
import { Text } from './text';
import { spacing, type Tone } from './tokens';

interface EmptyStateProps {
  illustration?: IllustrationName;
  /** A smaller alternative to `illustration`. */
  icon?: IconName;
  /** Tone of `icon`. */
  tone?: Tone;
  title: string;
  text?: string;
  /** Buttons, stacked at full width. */
  actions?: ReactNode;
}

/** Centers itself in the free space of a scrolling `Screen`, or as `empty` of a `List`. */
export function EmptyState({
  illustration,
  icon,
  tone,
  title,
  text,
  actions,
}: EmptyStateProps): ReactElement {
  return (
    <Stack gap="xl" justify="center" style={styles.container}>
      <Stack gap="sm" align="center">
        {illustration && <Illustration name={illustration} />}
        {icon && <IconTile icon={icon} tone={tone} size={64} />}
        <Text variant="title" align="center" isHeading style={icon && styles.titleBelowIcon}>
          {title}
        </Text>
        {!!text && (
          <Text color="secondary" align="center">
            {text}
          </Text>
        )}
      </Stack>
      {!!actions && <Stack>{actions}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  titleBelowIcon: { marginTop: spacing.sm },
});
