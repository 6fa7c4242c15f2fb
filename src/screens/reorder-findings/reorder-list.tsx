import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import type { AuditDetails } from '../../domain/audit-data';
import { applyFindingOrder } from '../../domain/edit-findings';
import { groupPhotosByOwnerId } from '../../domain/owned-photos';
import type { Finding } from '../../domain/records/finding';
import { toInlineLabel } from '../../domain/text';
import { useAction } from '../../hooks/use-action';
import { useDiscardConfirmation } from '../../hooks/use-discard-confirmation';
import { usePlatform } from '../../hooks/use-service-context';
import { useSignOffConfirmation } from '../../hooks/use-sign-off-confirmation';
import { reorderFindings } from '../../services/findings/reorder-findings';
import { BottomBar } from '../../ui/bottom-bar';
import { GroupItem } from '../../ui/group';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { MoveControls } from './move-controls';
import { ReorderRow } from './reorder-row';

/** The controls stay in the bottom bar, so that repeated taps move the same finding. */
export function ReorderList({ details }: { details: AuditDetails }): ReactElement {
  const { audit, profile } = details;
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const { runAction, isPending } = useAction();
  const confirmChange = useSignOffConfirmation();
  const listRef = useRef<FlashListRef<Finding>>(null);
  const [findings, setFindings] = useState(details.findings);
  const [selectedId, setSelectedId] = useState<string>();
  const [lastMove, setLastMove] = useState<{ index: number }>();
  const photosByOwnerId = useMemo(() => groupPhotosByOwnerId(details), [details]);
  const orderedIds = findings.map(({ id }) => id);
  const selectedIndex = findings.findIndex(({ id }) => id === selectedId);
  const hasChanges = details.findings.some(({ id }, index) => id !== orderedIds[index]);
  const allowLeaving = useDiscardConfirmation(hasChanges);

  useEffect(() => {
    if (lastMove) void listRef.current?.scrollToIndex({ ...lastMove, viewPosition: 0.5 });
  }, [lastMove]);

  function moveSelectedFinding(index: number): void {
    const movedIds = [...orderedIds];
    movedIds.splice(index, 0, ...movedIds.splice(selectedIndex, 1));
    // The rule also gives the numbers that the findings will have.
    setFindings(applyFindingOrder(details, movedIds).findings);
    setLastMove({ index });
    haptics.playSelection();
  }

  async function saveOrder(): Promise<void> {
    if (hasChanges) {
      if (!(await confirmChange(audit))) return;
      if (!(await runAction((context) => reorderFindings(context, audit.id, orderedIds)))) return;
    }
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      layout="fixed"
      title={`Reorder ${toInlineLabel(profile.findingLabelPlural)}`}
      onClose={navigation.goBack}
      bottomBar={
        <BottomBar
          primary={{ label: 'Save order', isLoading: isPending, onPress: () => void saveOrder() }}
        >
          <MoveControls
            selectedIndex={selectedIndex}
            lastIndex={findings.length - 1}
            onMove={moveSelectedFinding}
          />
        </BottomBar>
      }
    >
      <List
        ref={listRef}
        data={findings}
        keyExtractor={({ id }) => id}
        header={
          <Text variant="bodySmall" color="secondary">
            Tap a row, then move it with the buttons below.
            {audit.roundNumber > 0 && ' Numbers that were already sent stay the same.'}
          </Text>
        }
        renderItem={({ item, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === findings.length - 1}>
            <ReorderRow
              finding={item}
              thumbnailPath={photosByOwnerId.get(item.id)?.[0]?.thumbnailPath ?? null}
              isSelected={item.id === selectedId}
              onPress={() => setSelectedId(item.id)}
            />
          </GroupItem>
        )}
      />
    </Screen>
  );
}
