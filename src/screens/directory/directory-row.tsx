import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useContactActions } from '../../components/directory/use-contact-actions';
import { formatCount, joinDetails } from '../../domain/text';
import type { DirectoryEntry, DirectoryUsage } from '../../storage/directory-records';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { IconTile } from '../../ui/icon-tile';
import { PressableRow } from '../../ui/pressable-row';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface EntryButtonProps {
  name: string;
  subtitle: string;
  usage: DirectoryUsage;
  leading?: ReactElement;
  hasChevron: boolean;
  onPress: () => void;
}

function EntryButton(props: EntryButtonProps): ReactElement {
  const { name, subtitle, leading, hasChevron, onPress } = props;
  const { auditCount, openFindingCount, overdueFindingCount } = props.usage;
  const usageText = joinDetails([
    auditCount === 0 ? 'No audits yet' : formatCount(auditCount, 'audit'),
    openFindingCount > 0 && `${openFindingCount} open`,
  ]);
  const overdueText = overdueFindingCount > 0 && `${overdueFindingCount} overdue`;
  return (
    <PressableRow
      label={[name, subtitle, usageText, overdueText].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      {leading}
      <Stack gap="none" flex={1} style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        {!!subtitle && (
          <Text variant="bodySmall" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        <Row wrap style={styles.usage}>
          <Text variant="caption" color="secondary">
            {usageText}
          </Text>
          {overdueText && (
            <Row gap="xs">
              <Icon name="circle-alert" size={15} color="danger" />
              <Text variant="captionStrong" color="danger">
                {overdueText}
              </Text>
            </Row>
          )}
        </Row>
      </Stack>
      {hasChevron && <Icon name="chevron-right" size={18} color="secondary" />}
    </PressableRow>
  );
}

export function LocationRow({ entry }: { entry: DirectoryEntry<'locations'> }): ReactElement {
  const navigation = useNavigation();
  const { id, name, address } = entry.record;
  return (
    <EntryButton
      name={name}
      subtitle={address}
      usage={entry}
      leading={<IconTile icon="map-pin" size={48} />}
      hasChevron
      onPress={() => navigation.navigate('Location', { locationId: id })}
    />
  );
}

export function ContactRow({ entry }: { entry: DirectoryEntry<'contacts'> }): ReactElement {
  const navigation = useNavigation();
  const { id, name, role } = entry.record;
  const actions = useContactActions(entry.record);
  return (
    <Row gap="none" style={actions.length > 0 && styles.rowWithActions}>
      <Stack flex={1}>
        <EntryButton
          name={name}
          subtitle={role}
          usage={entry}
          hasChevron={actions.length === 0}
          onPress={() => navigation.navigate('Contact', { contactId: id })}
        />
      </Stack>
      {actions.map(({ verb, icon, onPress }) => (
        <IconButton key={verb} icon={icon} label={`${verb} ${name}`} onPress={onPress} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
  usage: { rowGap: 0 },
  rowWithActions: { paddingRight: spacing.sm },
});
