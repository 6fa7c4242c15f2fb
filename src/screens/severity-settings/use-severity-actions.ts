import { useTextSheet } from '../../components/use-text-sheet';
import {
  createSeverityFormSchema,
  minSeverityCountMessage,
  type SeverityInput,
} from '../../domain/edit-severities';
import { maxTextLengths, minSeverityCount } from '../../domain/limits';
import type { Severity } from '../../domain/records/severity';
import { formatFindingCount, toInlineLabel } from '../../domain/text';
import { useAction } from '../../hooks/use-action';
import { usePlatform } from '../../hooks/use-service-context';
import { useSettings } from '../../hooks/use-settings';
import { deleteSeverity, moveSeverity, saveSeverity } from '../../services/settings/severities';
import { useDialogs } from '../../ui/use-dialogs';

export interface SeverityActions {
  addSeverity: () => void;
  editSeverity: (severity: Severity) => void;
  showSeverityMenu: (severity: Severity, findingCount: number) => Promise<void>;
}

export function useSeverityActions(): SeverityActions {
  const { crypto } = usePlatform();
  const { settings, severities } = useSettings();
  const { runAction } = useAction();
  const { chooseOption, confirm } = useDialogs();
  const showTextSheet = useTextSheet();

  function showEditor(title: string, { id, name, defaultDueDays }: SeverityInput): void {
    void showTextSheet({
      title,
      schema: createSeverityFormSchema(severities, id),
      initialValues: { name, dueDaysText: String(defaultDueDays) },
      save: (context, values) =>
        saveSeverity(context, {
          id,
          name: values.name,
          defaultDueDays: Number(values.dueDaysText),
        }),
      fields: [
        { name: 'name', label: 'Name', maxLength: maxTextLengths.shortName },
        {
          name: 'dueDaysText',
          label: 'Days to fix',
          hint: `Sets the due date of a new ${toInlineLabel(settings.findingLabel)}. 0 means the same day.`,
          inputMode: 'numeric',
        },
      ],
    });
  }

  function getUndeletableReason(findingCount: number): string | undefined {
    if (findingCount > 0) return `Used by ${formatFindingCount(findingCount, settings)}`;
    return severities.length <= minSeverityCount ? minSeverityCountMessage : undefined;
  }

  async function confirmDeletion({ id, name }: Severity): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: `No ${toInlineLabel(settings.findingLabel)} has this severity.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await runAction((context) => deleteSeverity(context, id), 'Could not delete');
  }

  async function showSeverityMenu(severity: Severity, findingCount: number): Promise<void> {
    const { id, name, rank } = severity;
    const choice = await chooseOption<'moveUp' | 'moveDown' | 'delete'>({
      title: name,
      options: [
        {
          value: 'moveUp',
          label: 'Move up',
          icon: 'arrow-up',
          description: 'Less severe',
          disabledReason: rank === 0 ? 'Already the least severe' : undefined,
        },
        {
          value: 'moveDown',
          label: 'Move down',
          icon: 'arrow-down',
          description: 'More severe',
          disabledReason: rank === severities.length - 1 ? 'Already the most severe' : undefined,
        },
        {
          value: 'delete',
          label: 'Delete',
          icon: 'trash',
          isDestructive: true,
          disabledReason: getUndeletableReason(findingCount),
        },
      ],
    });
    if (choice === undefined) return;
    if (choice === 'delete') return confirmDeletion(severity);
    const targetRank = choice === 'moveUp' ? rank - 1 : rank + 1;
    await runAction((context) => moveSeverity(context, id, targetRank));
  }

  return {
    addSeverity: () =>
      showEditor('New severity', { id: crypto.createUuid(), name: '', defaultDueDays: 0 }),
    editSeverity: (severity) => showEditor('Edit severity', severity),
    showSeverityMenu,
  };
}
