import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toneIcons } from './banner';
import { IconTile } from './icon-tile';
import { Stack } from './stack';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radii, shadows, spacing, type Tone } from './tokens';

interface DialogProps {
  title: string;
  message?: string;
  /** Shows the icon of the tone above the title. */
  tone?: Tone;
  /** Buttons, stacked at full width, or a `ButtonRow`. */
  actions?: ReactNode;
  /** Content below `message`. */
  children?: ReactNode;
}

/** A centered dialog. Render it through `showOverlay`. */
export function Dialog({ title, message, tone, actions, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg };
  return (
    <View style={styles.container}>
      <View role="dialog" aria-modal aria-label={title} style={[styles.dialog, margins]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.body, !!actions && styles.bodyAboveActions]}
        >
          {tone && <IconTile icon={toneIcons[tone]} tone={tone} size={48} />}
          <Text variant="title" isHeading>
            {title}
          </Text>
          {!!message && <Text color="secondary">{message}</Text>}
          {children}
        </ScrollView>
        {!!actions && (
          <Stack gap="sm" style={styles.actions}>
            {actions}
          </Stack>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  body: { gap: spacing.md, padding: spacing.xl },
  bodyAboveActions: { paddingBottom: spacing.md },
  actions: { padding: spacing.xl, paddingTop: spacing.md },
}));
