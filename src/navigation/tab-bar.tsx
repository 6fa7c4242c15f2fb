import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createOverdueFilter } from '../domain/due-groups';
import { useCurrentDate } from '../hooks/use-current-date';
import { useFindingCount } from '../hooks/use-finding-list';
import { Icon } from '../ui/icon';
import type { IconName } from '../ui/icons';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import type { TabParamList } from './routes';

const tabs: { name: keyof TabParamList; icon: IconName }[] = [
  { name: 'Audits', icon: 'clipboard-check' },
  { name: 'Due', icon: 'calendar-clock' },
  { name: 'Insights', icon: 'chart' },
  { name: 'Directory', icon: 'building' },
];

const maxBadgeCount = 99;

/** Returns null if no finding is overdue. */
function useOverdueBadge(): string | null {
  const filter = createOverdueFilter(useCurrentDate());
  const { data: overdueCount = 0 } = useFindingCount(filter, maxBadgeCount + 1);
  if (overdueCount === 0) return null;
  return overdueCount > maxBadgeCount ? `${maxBadgeCount}+` : String(overdueCount);
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const overdueBadge = useOverdueBadge();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, icon }) => {
          const color = name === selectedName ? 'accent' : 'secondary';
          const badge = name === 'Due' ? overdueBadge : null;
          return (
            <Touchable
              key={name}
              role="tab"
              label={badge ? `${name}, ${badge} overdue` : name}
              aria-selected={name === selectedName}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} size={24} color={color} />
              <Text
                variant={name === selectedName ? 'captionStrong' : 'caption'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {name}
              </Text>
              {badge && (
                <View style={styles.badge}>
                  <Text variant="captionStrong" color="inverse" maxFontSizeMultiplier={1.2}>
                    {badge}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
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
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    alignItems: 'center',
    minWidth: 22,
    marginLeft: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.surface,
    backgroundColor: tones.danger.text,
  },
}));
