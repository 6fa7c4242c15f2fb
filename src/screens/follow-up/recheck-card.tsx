import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FindingRow } from '../../components/finding-row';
import { useDatePicker } from '../../components/use-date-picker';
import type { AuditDetails } from '../../domain/audit-data';
import { addDays, type CalendarDate } from '../../domain/calendar-date';
import { getSeverityLevel } from '../../domain/finding-state';
import type { RecheckDecision } from '../../domain/follow-up';
import { formatRelativeDate } from '../../domain/format-date';
import type { Finding } from '../../domain/records/finding';
import type { Photo } from '../../domain/records/photo';
import { useCurrentDate } from '../../hooks/use-current-date';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stack } from '../../ui/stack';
import { spacing } from '../../ui/tokens';

const choices = [
  { value: 'fixed', label: 'Fixed' },
  { value: 'repeat', label: 'Raise again' },
  { value: 'none', label: 'Leave' },
] as const;

interface RecheckCardProps {
  previous: AuditDetails;
  finding: Finding;
  photos: readonly Photo[];
  /** Undefined leaves the finding as it is. */
  decision: RecheckDecision | undefined;
  onChange: (decision: RecheckDecision | undefined) => void;
}

export function RecheckCard(props: RecheckCardProps): ReactElement {
  const { previous, finding, photos, decision, onChange } = props;
  const currentDate = useCurrentDate();
  const pickDate = useDatePicker();
  const canVerify = previous.audit.auditorSignatureId !== null;

  function selectChoice(choice: (typeof choices)[number]['value']): void {
    if (choice === decision?.kind) return;
    if (choice !== 'repeat') return onChange(choice === 'fixed' ? { kind: choice } : undefined);
    const severity = previous.severities.find(({ id }) => id === finding.severityId);
    onChange({ kind: choice, dueDate: addDays(currentDate, severity?.defaultDueDays ?? 0) });
  }

  async function chooseDueDate(value: CalendarDate | null): Promise<void> {
    const dueDate = await pickDate({ title: 'New due date', value, purpose: 'due' });
    if (dueDate !== undefined) onChange({ kind: 'repeat', dueDate });
  }

  return (
    <Card padding="none" gap="none" style={styles.card}>
      <FindingRow
        finding={finding}
        level={getSeverityLevel(finding, previous.severities)}
        thumbnailPath={photos[0]?.thumbnailPath ?? null}
        photoCount={photos.length}
        caption={finding.siteArea}
      />
      <Stack style={styles.choices}>
        <SegmentedControl
          label={`Result for number ${finding.findingNumber}`}
          options={choices.filter(({ value }) => canVerify || value !== 'fixed')}
          value={decision?.kind ?? 'none'}
          onChange={selectChoice}
        />
      </Stack>
      {decision?.kind === 'repeat' && (
        <>
          <Divider />
          <ListRow
            title="New due date"
            value={decision.dueDate ? formatRelativeDate(decision.dueDate, currentDate) : 'None'}
            onPress={() => void chooseDueDate(decision.dueDate)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  choices: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
