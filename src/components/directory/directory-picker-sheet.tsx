import { useState, type ReactElement } from 'react';

import { useAction } from '../../hooks/use-action';
import { useDirectoryRecords } from '../../hooks/use-directory';
import type { ServiceContext } from '../../services/service-context';
import type { DirectoryTableName } from '../../storage/directory-records';
import type { RecordByTable } from '../../storage/tables';
import { ButtonRow } from '../../ui/button-row';
import { GroupItem } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { useFormSheet } from '../use-form-sheet';
import { DirectoryEmptyState } from './directory-empty-state';
import type { DirectoryKind } from './directory-kinds';

interface DirectoryPickerSheetProps<Name extends DirectoryTableName> {
  kind: DirectoryKind<Name>;
  selectedId: string | undefined;
  onClose: (record?: RecordByTable[Name]) => void;
}

export function DirectoryPickerSheet<Name extends DirectoryTableName>({
  kind,
  selectedId,
  onClose,
}: DirectoryPickerSheetProps<Name>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useDirectoryRecords(kind.tableName, searchText);
  const showFormSheet = useFormSheet();
  const { runAction } = useAction();
  const records = query.data ?? [];
  const typedName = searchText.trim();

  async function createRecord({ platform }: ServiceContext): Promise<void> {
    const record = await showFormSheet({
      title: `New ${kind.noun}`,
      schema: kind.schema,
      initialValues: kind.createRecord(platform.crypto.createUuid(), typedName),
      renderFields: (props) => <kind.Fields {...props} />,
      save: kind.saveRecord,
    });
    if (record) onClose(record);
  }

  return (
    <Sheet
      title={`Choose a ${kind.noun}`}
      layout="fixed"
      onClose={() => onClose()}
      footer={
        <ButtonRow
          primary={{
            label: typedName ? `Add “${typedName}”` : `New ${kind.noun}`,
            icon: 'plus',
            variant: query.data?.length === 0 ? 'filled' : 'tonal',
            onPress: () => void runAction(createRecord),
          }}
        />
      }
    >
      <List
        data={records}
        keyExtractor={({ id }) => id}
        onEndReached={query.loadNextPage}
        header={
          <SearchField
            label={`Search ${kind.tableName}`}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        empty={<DirectoryEmptyState kind={kind} query={query} searchText={searchText} />}
        renderItem={({ item: record, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === records.length - 1}>
            <ListRow
              title={record.name}
              titleVariant="heading"
              subtitle={kind.getSubtitle(record)}
              leading={<IconTile icon={kind.icon} />}
              role="radio"
              isChecked={record.id === selectedId}
              hasChevron={false}
              trailing={record.id === selectedId && <Icon name="check" color="accent" />}
              onPress={() => onClose(record)}
            />
          </GroupItem>
        )}
      />
    </Sheet>
  );
}
