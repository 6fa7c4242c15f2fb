import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { contactKind, locationKind } from '../../components/directory/directory-kinds';
import { useDirectoryCounts } from '../../hooks/use-directory';
import { usePlatform } from '../../hooks/use-service-context';
import type { DirectoryTableName } from '../../storage/directory-records';
import type { ButtonProps } from '../../ui/button';
import { FloatingButton } from '../../ui/floating-button';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stack } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { DirectoryList } from './directory-list';
import { ContactRow, LocationRow } from './directory-row';

export function DirectoryScreen(): ReactElement {
  const navigation = useNavigation();
  const { crypto } = usePlatform();
  const [tableName, setTableName] = useState<DirectoryTableName>('locations');
  const [typedText, setTypedText] = useState('');
  const { data: counts } = useDirectoryCounts();
  const isLocations = tableName === 'locations';
  const hasRecords = counts !== undefined && counts[tableName] > 0;

  const addButton: ButtonProps = {
    label: isLocations ? 'New location' : 'New contact',
    icon: 'plus',
    onPress() {
      if (isLocations) navigation.navigate('LocationEditor', { locationId: crypto.createUuid() });
      else navigation.navigate('ContactEditor', { contactId: crypto.createUuid() });
    },
  };
  // The search field is hidden without records, so its text must not filter then.
  const listProps = { addButton, searchText: hasRecords ? typedText : '' };

  function selectSegment(selectedTableName: DirectoryTableName): void {
    setTableName(selectedTableName);
    setTypedText('');
  }

  return (
    <Screen
      title="Directory"
      isTab
      layout="fixed"
      floatingButton={hasRecords && <FloatingButton {...addButton} />}
    >
      <Stack style={styles.controls}>
        <SegmentedControl
          label="Directory"
          value={tableName}
          onChange={selectSegment}
          options={[
            { value: 'locations', label: 'Locations', count: counts?.locations },
            { value: 'contacts', label: 'Contacts', count: counts?.contacts },
          ]}
        />
        {hasRecords && (
          <SearchField
            label={`Search ${tableName}`}
            value={typedText}
            onChangeText={setTypedText}
          />
        )}
      </Stack>
      {/* Distinct keys keep one list's previous rows from showing in the other. */}
      {isLocations ? (
        <DirectoryList key="locations" kind={locationKind} EntryRow={LocationRow} {...listProps} />
      ) : (
        <DirectoryList key="contacts" kind={contactKind} EntryRow={ContactRow} {...listProps} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
