import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxSeverityCountMessage } from '../../domain/edit-severities';
import { maxSeverityCount } from '../../domain/limits';
import { formatCount, formatFindingCount, joinDetails, toInlineLabel } from '../../domain/text';
import { useSettings } from '../../hooks/use-settings';
import { useSeverityUsage } from '../../hooks/use-severity-usage';
import type { ScreenProps } from '../../navigation/routes';
import { BottomBar } from '../../ui/bottom-bar';
import { Group } from '../../ui/group';
import { IconButton } from '../../ui/icon-button';
import { LevelIndicator } from '../../ui/level-indicator';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useSeverityActions } from './use-severity-actions';

function formatDueDays(dueDays: number): string {
  return dueDays === 0 ? 'Fix the same day' : `Fix in ${formatCount(dueDays, 'day')}`;
}

export function SeveritySettingsScreen({
  navigation,
}: ScreenProps<'SeveritySettings'>): ReactElement {
  const { settings, severities } = useSettings();
  const { data: findingCountsById } = useSeverityUsage();
  const { addSeverity, editSeverity, showSeverityMenu } = useSeverityActions();
  const isFull = severities.length >= maxSeverityCount;

  return (
    <Screen
      title="Severities"
      onBack={navigation.goBack}
      bottomBar={
        <BottomBar
          hint={isFull ? maxSeverityCountMessage : undefined}
          primary={{
            label: 'Add severity',
            icon: 'plus',
            isDisabled: isFull,
            onPress: addSeverity,
          }}
        />
      }
    >
      <Text variant="bodySmall" color="secondary">
        From least to most severe. Tap one to rename it or to change its days to fix.
      </Text>
      <Group>
        {severities.map((severity) => {
          const findingCount = findingCountsById?.get(severity.id) ?? 0;
          return (
            <Row key={severity.id} gap="none" style={styles.row}>
              <View style={styles.editButton}>
                <ListRow
                  title={severity.name}
                  titleVariant="heading"
                  subtitle={joinDetails([
                    formatDueDays(severity.defaultDueDays),
                    findingCount > 0 && formatFindingCount(findingCount, settings),
                  ])}
                  leading={
                    <LevelIndicator level={severity.rank + 1} levelCount={severities.length} />
                  }
                  hasChevron={false}
                  onPress={() => editSeverity(severity)}
                />
              </View>
              <IconButton
                icon="more"
                label={`Move or delete ${severity.name}`}
                onPress={() => void showSeverityMenu(severity, findingCount)}
              />
            </Row>
          );
        })}
      </Group>
      <Text variant="caption" color="secondary">
        Names and order also apply to existing {toInlineLabel(settings.findingLabelPlural)}, whose
        due dates stay as they are. Received audits keep the sender’s severities.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.sm }, editButton: { flex: 1 } });
