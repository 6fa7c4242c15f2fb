import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useDatePicker } from '../../components/use-date-picker';
import type { AuditDetails } from '../../domain/audit-data';
import { getRescheduledFindings } from '../../domain/edit-due-dates';
import type { FindingHistory } from '../../domain/finding-history';
import { isOpen } from '../../domain/finding-state';
import { formatCount } from '../../domain/text';
import { useAction } from '../../hooks/use-action';
import { useSignOffConfirmation } from '../../hooks/use-sign-off-confirmation';
import { changeDueDates } from '../../services/findings/change-due-dates';
import { BottomBar } from '../../ui/bottom-bar';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { useToast } from '../../ui/toast';
import { AuditFindingList } from './audit-finding-list';

interface DueDateSelectionProps {
  details: AuditDetails;
  /** The findings that the current filter shows. */
  histories: FindingHistory[];
  filterChips: ReactNode;
  empty: ReactElement;
  onClose: () => void;
}

/** The audit screen's mode for giving several open findings one due date. */
export function DueDateSelection(props: DueDateSelectionProps): ReactElement {
  const { details, filterChips, empty, onClose } = props;
  const pickDate = useDatePicker();
  const confirmChange = useSignOffConfirmation();
  const { runAction, isPending } = useAction();
  const { showToast } = useToast();
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const histories = props.histories.filter(({ finding }) => isOpen(finding));
  const shownIds = histories.map(({ finding }) => finding.id);
  // A finding that the filter hides must not change.
  const findingIds = new Set(shownIds.filter((id) => checkedIds.has(id)));
  const isAllSelected = findingIds.size > 0 && findingIds.size === shownIds.length;

  // The back button and gesture leave this mode, not the audit.
  usePreventRemove(true, onClose);

  function toggleFinding(findingId: string): void {
    const nextIds = new Set(checkedIds);
    if (!nextIds.delete(findingId)) nextIds.add(findingId);
    setCheckedIds(nextIds);
  }

  async function chooseDueDate(): Promise<void> {
    const dueDate = await pickDate({ title: 'New due date', value: null, purpose: 'due' });
    if (dueDate === undefined) return;
    const change = { findingIds, dueDate };
    const changedCount = getRescheduledFindings(details, change).length;
    if (changedCount > 0) {
      if (!(await confirmChange(details.audit))) return;
      if (!(await runAction((context) => changeDueDates(context, details.audit.id, change))))
        return;
      showToast(`${formatCount(changedCount, 'due date')} changed`);
    }
    onClose();
  }

  return (
    <Screen
      layout="fixed"
      title="Change due dates"
      onClose={onClose}
      bottomBar={
        <BottomBar
          hint={findingIds.size === 0 ? 'Tap the ones that get a new due date' : undefined}
          primary={{
            label: 'Choose due date',
            icon: 'calendar',
            isDisabled: findingIds.size === 0,
            isLoading: isPending,
            onPress: () => void chooseDueDate(),
          }}
        />
      }
    >
      <AuditFindingList
        details={details}
        histories={histories}
        selectedIds={findingIds}
        onPressFinding={({ id }) => toggleFinding(id)}
        empty={empty}
        header={
          <>
            {filterChips}
            <SectionHeader
              title={`${findingIds.size} of ${shownIds.length} selected`}
              action={{
                label: isAllSelected ? 'Select none' : 'Select all',
                onPress: () => setCheckedIds(new Set(isAllSelected ? [] : shownIds)),
              }}
            />
          </>
        }
      />
    </Screen>
  );
}
