import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAction } from '../../hooks/use-action';
import { useDirectoryEditorData, type DirectoryEditorData } from '../../hooks/use-directory';
import { useDraftForm } from '../../hooks/use-draft-form';
import {
  deleteDirectoryRecord,
  formatAuditUsage,
} from '../../services/directory/delete-directory-record';
import type { DirectoryTableName } from '../../storage/directory-records';
import { Banner } from '../../ui/banner';
import { BottomBar } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { useDialogs } from '../../ui/use-dialogs';
import { QueryScreen } from '../query-screen';
import type { DirectoryKind } from './directory-kinds';

interface DirectoryEditorProps<Name extends DirectoryTableName> {
  kind: DirectoryKind<Name>;
  recordId: string;
}

function DirectoryForm<Name extends DirectoryTableName>({
  kind,
  recordId,
  entry,
  draft,
}: DirectoryEditorProps<Name> & DirectoryEditorData<Name>): ReactElement {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { showToast } = useToast();
  const { runAction, isPending } = useAction();
  const { form, submitForm, finishEditing } = useDraftForm({
    target: { kind: kind.noun, recordId, auditId: null },
    schema: kind.schema,
    initialValues: entry?.record ?? kind.createRecord(recordId, ''),
    draft,
  });

  async function saveRecord(): Promise<void> {
    const isSaved = await submitForm((record) =>
      runAction((context) => kind.saveRecord(context, record)),
    );
    if (!isSaved) return;
    if (!entry) showToast(`${form.getValues().name.trim()} added`);
    navigation.goBack();
  }

  async function deleteRecord(name: string): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: `No audit uses this ${kind.noun}. Deleting it cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await runAction(
      (context) => deleteDirectoryRecord(context, kind.tableName, recordId),
      'Could not delete',
    );
    if (!isDeleted) return;
    finishEditing();
    showToast(`${name} deleted`, 'trash');
    navigation.navigate('Tabs', { screen: 'Directory' }, { pop: true });
  }

  const onSubmit = (): void => void saveRecord();
  return (
    <Screen
      title={`${entry ? 'Edit' : 'New'} ${kind.noun}`}
      onClose={navigation.goBack}
      bottomBar={<BottomBar primary={{ label: 'Save', onPress: onSubmit, isLoading: isPending }} />}
    >
      <kind.Fields form={form} onSubmit={onSubmit} />
      {entry && entry.auditCount > 0 && (
        <Banner
          tone="neutral"
          icon="clipboard-list"
          title={formatAuditUsage(entry.auditCount)}
          text={`A ${kind.noun} in use cannot be deleted. Your changes also show in its audits.`}
        />
      )}
      {entry?.auditCount === 0 && (
        <Button
          label={`Delete ${kind.noun}`}
          icon="trash"
          variant="danger"
          onPress={() => void deleteRecord(entry.record.name)}
        />
      )}
    </Screen>
  );
}

/** The screen that creates or edits the location or contact `recordId`. */
export function DirectoryEditor<Name extends DirectoryTableName>({
  kind,
  recordId,
}: DirectoryEditorProps<Name>): ReactElement {
  const query = useDirectoryEditorData(kind.tableName, kind.noun, recordId);
  return (
    <QueryScreen query={query}>
      {(data) => <DirectoryForm key={recordId} kind={kind} recordId={recordId} {...data} />}
    </QueryScreen>
  );
}
