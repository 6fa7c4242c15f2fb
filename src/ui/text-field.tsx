import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './field';
import { Text } from './text';
import { createThemedStyles, useTheme } from './theme';
import { radii, sizes, spacing, typography } from './tokens';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

/** The fraction of maxLength from which the remaining character count is shown. */
const counterThreshold = 0.9;

function formatRemainingCount(length: number, maxLength: number | undefined): string | null {
  if (maxLength === undefined || length < maxLength * counterThreshold) return null;
  const remainingCount = Math.max(maxLength - length, 0);
  return remainingCount === 1 ? '1 character left' : `${remainingCount} characters left`;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter = formatRemainingCount(inputProps.value?.length ?? 0, inputProps.maxLength);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
      {counter !== null && (
        <Text variant="caption" color="secondary" align="right">
          {counter}
        </Text>
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  input: {
    // No lineHeight: it misaligns the text of a single-line input on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    minHeight: sizes.primaryTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  multiline: { ...typography.body, minHeight: 96, maxHeight: 240, textAlignVertical: 'top' },
  focused: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
    outlineColor: colors.accent,
  },
  invalid: { borderColor: tones.danger.text, outlineColor: tones.danger.text },
}));
