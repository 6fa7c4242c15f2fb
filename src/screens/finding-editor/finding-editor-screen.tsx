import type { ReactElement } from 'react';

import { QueryScreen } from '../../components/query-screen';
import { maxFindingsPerAudit } from '../../domain/limits';
import { formatFindingCount } from '../../domain/text';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { FindingForm } from './finding-form';
import { useFindingEditorData, type FindingEditorData } from '../../hooks/use-finding-editor-data';

/** A draft still opens in a full audit, so that its text can be read or discarded. */
function isOverLimit({ details, draft }: FindingEditorData, findingId: string): boolean {
  const isNew = !details.findings.some(({ id }) => id === findingId);
  return isNew && draft === null && details.findings.length >= maxFindingsPerAudit;
}

export function FindingEditorScreen({
  navigation,
  route,
}: ScreenProps<'FindingEditor'>): ReactElement {
  const { auditId, findingId, startsWithCamera = false } = route.params;
  const query = useFindingEditorData(auditId, findingId);
  return (
    <QueryScreen query={query}>
      {(data) =>
        isOverLimit(data, findingId) ? (
          <Screen onClose={navigation.goBack}>
            <EmptyState
              icon="clipboard-list"
              tone="warning"
              title="This audit is full"
              text={`An audit can hold at most ${formatFindingCount(maxFindingsPerAudit, data.details.profile)}. Start a new audit to record more.`}
              actions={<Button label="Back to the audit" onPress={navigation.goBack} />}
            />
          </Screen>
        ) : (
          <FindingForm
            key={findingId}
            {...data}
            findingId={findingId}
            startsWithCamera={startsWithCamera}
          />
        )
      }
    </QueryScreen>
  );
}
