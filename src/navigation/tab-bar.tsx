import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../ui/icon';
import type { IconName } from '../ui/icons';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import type { TabParamList } from './routes';

const tabs: { name: keyof TabParamList; icon: IconName }[] = [
  { name: 'Audits', icon: 'clipboard-check' },
  { name: 'Due', icon: 'calendar-clock' },
  { name: 'Insights', icon: 'chart' },
  { name: 'Directory', icon: 'building' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, icon }) => {
          const color = name === selectedName ? 'accent' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              label={name}
              aria-selected={name === selectedName}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} size={24} color={color} />
              <Text
                variant={name === selectedName ? 'captionStrong' : 'caption'}
                color={color}
                maxFontSizeMultiplier={1.2}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.primaryTouchTarget,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
