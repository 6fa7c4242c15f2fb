import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button';
import { useBlockTouches } from './double-tap-guard';
import { Row } from './stack';

export interface ButtonRowProps {
  /** Filled unless it sets `variant`. */
  primary?: ButtonProps;
  /** Tonal unless it sets `variant`. */
  secondary?: ButtonProps;
}

function GuardedButton({ onPress, ...buttonProps }: ButtonProps): ReactElement {
  const blockTouches = useBlockTouches();
  function handlePress(): void {
    blockTouches();
    onPress();
  }
  return <Button {...buttonProps} onPress={handlePress} />;
}

/** Two buttons side by side, which stack when their labels do not fit on one line. */
export function ButtonRow({ primary, secondary }: ButtonRowProps): ReactElement {
  return (
    <Row wrap align="stretch">
      {secondary && <GuardedButton variant="tonal" style={styles.secondary} {...secondary} />}
      {primary && <GuardedButton style={styles.primary} {...primary} />}
    </Row>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 3 } });
