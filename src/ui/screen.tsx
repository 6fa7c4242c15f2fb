import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floatingButtonClearance } from './floating-button';
import { CompactHeader, LargeHeader, type ScreenHeaderProps } from './screen-header';
import { createThemedStyles, useTheme } from './theme';
import { sizes, spacing } from './tokens';

interface ScreenProps extends ScreenHeaderProps {
  /** scroll (default) pads its children and spaces them by 12. fixed does neither; use it for a `List`. */
  layout?: 'scroll' | 'fixed';
  /** A tab's root: large title, and no bottom inset because the tab bar has it. */
  isTab?: boolean;
  /** A `BottomBar`. Stays above the home indicator and the keyboard. */
  bottomBar?: ReactNode;
  /** A `FloatingButton`. */
  floatingButton?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  layout = 'scroll',
  isTab = false,
  bottomBar,
  floatingButton,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { scheme } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentInset = bottomBar ? 0 : bottomInset;
  const isScrolling = layout === 'scroll';
  const hasHeader = Object.values(headerProps).some(Boolean);
  const Header = isTab ? LargeHeader : CompactHeader;

  const bar = !!bottomBar && (
    <View style={[styles.bottomBar, { paddingBottom: bottomInset }]}>
      <View
        style={styles.column}
        onLayout={(event) => setBottomBarHeight(event.nativeEvent.layout.height)}
      >
        {bottomBar}
      </View>
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isScrolling}
      // The keyboard covers the bottom inset, which the content or the bar already includes.
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View style={[styles.fill, styles.column]}>
          {hasHeader && <Header {...headerProps} />}
          {isScrolling ? (
            <KeyboardAwareScrollView
              bottomOffset={(bottomBar ? bottomBarHeight : 0) + spacing.xxl}
              keyboardShouldPersistTaps="handled"
              style={styles.fill}
              contentContainerStyle={[
                styles.scrollContent,
                {
                  paddingBottom:
                    contentInset + (floatingButton ? floatingButtonClearance : spacing.xl),
                },
              ]}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <View style={[styles.fill, { paddingBottom: contentInset }]}>{children}</View>
          )}
          {!!floatingButton && (
            <View style={[styles.floatingButton, { bottom: contentInset + spacing.lg }]}>
              {floatingButton}
            </View>
          )}
        </View>
      </View>
      {bar && isScrolling ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>{bar}</KeyboardStickyView>
      ) : (
        bar
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  bottomBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  floatingButton: { position: 'absolute', right: spacing.lg, maxWidth: '90%' },
}));
