import type { ReactElement, ReactNode } from 'react';

import { isValidPin, maxPinLength } from '../../domain/pin-rules';
import { usePlatform } from '../../hooks/use-service-context';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { fontFamilies, radii, sizes } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const digitRows = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeyProps {
  label: string;
  isDisabled: boolean;
  isFilled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Key({ label, isDisabled, isFilled, onPress, children }: KeyProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.key, isFilled && styles.filledKey, isDisabled && styles.disabledKey]}
      pressedStyle={isFilled ? undefined : styles.pressedKey}
    >
      {children}
    </Touchable>
  );
}

interface PinKeypadProps {
  pin: string;
  isDisabled: boolean;
  onChange: (updatePin: (pin: string) => string) => void;
  onSubmit: () => void;
}

export function PinKeypad({ pin, isDisabled, onChange, onSubmit }: PinKeypadProps): ReactElement {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const canSubmit = !isDisabled && isValidPin(pin);

  function appendDigit(digit: string): void {
    haptics.playSelection();
    onChange((current) => (current + digit).slice(0, maxPinLength));
  }

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Key key={digit} label={digit} isDisabled={isDisabled} onPress={() => appendDigit(digit)}>
        <Text variant="largeTitle" maxFontSizeMultiplier={1.3} style={styles.digit}>
          {digit}
        </Text>
      </Key>
    );
  }

  return (
    <Stack style={styles.keypad}>
      {digitRows.map((digits) => (
        <Row key={digits.join('')} gap="lg" align="stretch" style={styles.row}>
          {digits.map(renderDigitKey)}
        </Row>
      ))}
      <Row gap="lg" align="stretch" style={styles.row}>
        <Key
          label="Delete last digit"
          isDisabled={isDisabled || pin === ''}
          onPress={() => onChange((current) => current.slice(0, -1))}
        >
          <Icon name="backspace" size={26} />
        </Key>
        {renderDigitKey('0')}
        <Key label="Confirm PIN" isDisabled={!canSubmit} isFilled={canSubmit} onPress={onSubmit}>
          <Icon name="check" size={26} color={canSubmit ? 'onAccent' : 'primary'} />
        </Key>
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The rows grow from the minimum touch target to 72 points as the screen's height allows.
  keypad: { flexGrow: 100, alignSelf: 'center', width: '100%', maxWidth: 296, maxHeight: 324 },
  row: { flexGrow: 1, minHeight: sizes.primaryTouchTarget },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
  filledKey: { backgroundColor: colors.accent },
  pressedKey: { backgroundColor: colors.divider },
  disabledKey: { opacity: 0.5 },
  digit: { fontFamily: fontFamilies.regular },
}));
