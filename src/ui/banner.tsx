import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Row, Stack } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, sizes, spacing, type Tone } from './tokens';
import { Touchable } from './touchable';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  warning: 'triangle-alert',
  danger: 'circle-alert',
  success: 'circle-check',
};

interface BannerProps {
  /** A danger banner has the role alert. */
  tone?: Tone;
  /** Defaults to the icon of `tone`. */
  icon?: IconName;
  title?: string;
  text?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tone = 'info',
  icon = toneIcons[tone],
  title,
  text,
  action,
}: BannerProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <Row gap="md" align="flex-start" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={20} color={tone} />
      <Stack flex={1} gap="none">
        <Stack gap="none" accessible role={tone === 'danger' ? 'alert' : undefined}>
          {!!title && (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          )}
          {!!text && (
            <Text variant="bodySmall" color={tone}>
              {text}
            </Text>
          )}
        </Stack>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={tone}>
              {action.label}
            </Text>
            <Icon name="chevron-right" size={17} color={tone} />
          </Touchable>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
  },
});
