import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { minPinLength } from '../../domain/pin-rules';
import { formatCount } from '../../domain/text';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import type { IconName } from '../../ui/icons';
import { Screen } from '../../ui/screen';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import { PinKeypad } from './pin-keypad';

export interface PinError {
  icon: IconName;
  text: string;
  /** Spoken instead of `text`, so that a countdown is announced only once. */
  announcement?: string;
}

interface PinEntryProps {
  icon: IconName;
  title: string;
  text: string;
  error: PinError | null;
  isDisabled?: boolean;
  onSubmit: (pin: string) => void;
  onClose: () => void;
}

function PinDots({ digitCount }: { digitCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="lg" accessible role="img" aria-label={`${formatCount(digitCount, 'digit')} entered`}>
      {Array.from({ length: Math.max(minPinLength, digitCount) }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </Row>
  );
}

/** A full-screen keypad, for an overlay. It clears the digits on each submission. */
export function PinEntry(props: PinEntryProps): ReactElement {
  const { icon, title, text, error, isDisabled = false, onSubmit, onClose } = props;
  const styles = useStyles();
  const [pin, setPin] = useState('');

  const announcement = error?.announcement ?? error?.text;
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  function submitPin(): void {
    setPin('');
    onSubmit(pin);
  }

  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.container}>
      <Screen onClose={onClose}>
        <Stack gap="lg" align="center" justify="flex-end" style={styles.header}>
          <IconTile icon={icon} size={64} />
          <Stack gap="sm">
            <Text variant="title" align="center" isHeading maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            <Text variant="bodySmall" color="secondary" align="center">
              {text}
            </Text>
          </Stack>
          <PinDots digitCount={pin.length} />
        </Stack>
        <View style={styles.errorSlot}>
          {error && (
            <Row style={styles.error}>
              <Icon name={error.icon} size={20} color="danger" />
              <Text variant="bodySmall" color="danger" style={styles.errorText}>
                {error.text}
              </Text>
            </Row>
          )}
        </View>
        <PinKeypad pin={pin} isDisabled={isDisabled} onChange={setPin} onSubmit={submitPin} />
        <View style={styles.footer} />
      </Screen>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  container: { flex: 1 },
  header: { flexGrow: 1 },
  footer: { flexGrow: 1 },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  // Keeps its height without an error, so that the keys do not move under the thumb.
  errorSlot: {
    minHeight: sizes.touchTarget,
    marginVertical: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  error: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: tones.danger.fill,
  },
  errorText: { fontVariant: ['tabular-nums'] },
}));
