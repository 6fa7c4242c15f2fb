import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Stack } from './stack';
import { useTheme } from './theme';

/** Loads that finish within this delay show no spinner, which avoids a flicker. */
const spinnerDelayMs = 300;

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsSpinnerVisible(true), spinnerDelayMs);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <Stack align="center" justify="center" style={styles.container}>
      {isSpinnerVisible && (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, minHeight: 120 } });
