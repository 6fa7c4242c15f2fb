import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Stack } from './stack';
import { useTheme } from './theme';

/** Loads that finish within this delay show no spinner, which avoids a flicker. */
const SPINNER_DELAY_MS = 300;

/** `label` is the accessible name of the spinner. */
export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  const { colors } = useTheme();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <Stack align="center" justify="center" style={styles.container}>
      {isSpinnerVisible && (
        <ActivityIndicator aria-label={label} size="large" color={colors.accent} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, minHeight: 120 } });
