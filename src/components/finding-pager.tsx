import type { ReactElement } from 'react';

import { toInlineLabel } from '../domain/text';
import { IconButton } from '../ui/icon-button';
import { ProgressBar } from '../ui/progress-bar';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { spacing } from '../ui/tokens';

interface FindingPagerProps {
  /** States the progress, such as "4 of 6 answered". */
  title: string;
  doneCount: number;
  totalCount: number;
  findingLabel: string;
  findingIds: readonly string[];
  currentFindingId: string;
  onSelect: (findingId: string) => void;
}

/** The progress through an audit's findings, with previous and next buttons. */
export function FindingPager(props: FindingPagerProps): ReactElement {
  const { title, doneCount, totalCount, findingLabel, findingIds, onSelect } = props;
  const currentIndex = findingIds.indexOf(props.currentFindingId);
  const steps = [
    { name: 'Previous', icon: 'chevron-left', findingId: findingIds[currentIndex - 1] },
    { name: 'Next', icon: 'chevron-right', findingId: findingIds[currentIndex + 1] },
  ] as const;
  return (
    <Row gap="none" style={{ marginRight: -spacing.md }}>
      <Stack gap="sm" flex={1} style={{ marginRight: spacing.sm }}>
        <Text variant="label">{title}</Text>
        <ProgressBar label={title} value={doneCount} max={Math.max(totalCount, 1)} isSegmented />
      </Stack>
      {steps.map(({ name, icon, findingId }) => (
        <IconButton
          key={name}
          icon={icon}
          label={`${name} ${toInlineLabel(findingLabel)}`}
          isDisabled={findingId === undefined}
          onPress={() => findingId && onSelect(findingId)}
        />
      ))}
    </Row>
  );
}
