import { useState, type ReactElement } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row } from './stack';
import { createThemedStyles, useTheme } from './theme';
import { radii, sizes, spacing, typography } from './tokens';

interface SearchFieldProps {
  /** Placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

/** Above this fontScale, `label` is too wide for the field. */
const maxFontScaleForLabel = 1.3;

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search" size={20} color="secondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={fontScale > maxFontScaleForLabel ? 'Search' : label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="x"
          label="Clear search"
          color="secondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { paddingLeft: spacing.md, borderRadius: radii.field, backgroundColor: colors.surface },
  focused: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The enclosing field draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
