import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Row } from './stack';

export interface ButtonRowProps {
  /** Filled unless it sets `variant`. */
  primary?: ButtonProps;
  /** Tonal unless it sets `variant`. */
  secondary?: ButtonProps;
}

/** Two buttons side by side, which stack when their labels do not fit on one line. */
export function ButtonRow({ primary, secondary }: ButtonRowProps): ReactElement {
  return (
    <Row wrap align="stretch">
      {secondary && <Button variant="tonal" style={styles.secondary} {...secondary} />}
      {primary && <Button style={styles.primary} {...primary} />}
    </Row>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 3 } });
