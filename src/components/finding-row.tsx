import type { ReactElement } from 'react';

import type { FilePath } from '../domain/file-path';
import { findingStateLabels, getFindingState, isOpen } from '../domain/finding-state';
import { formatDueDate } from '../domain/format-date';
import type { Finding } from '../domain/records/finding';
import { useCurrentDate } from '../hooks/use-current-date';
import { CheckboxMark } from '../ui/checkbox-mark';
import { PressableRow } from '../ui/pressable-row';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { fontFamilies } from '../ui/tokens';
import { FindingFacts, type FindingFactsProps } from './finding-facts';
import { Thumbnail } from './thumbnail';

interface FindingRowProps extends FindingFactsProps {
  finding: FindingFactsProps['finding'] & Pick<Finding, 'findingNumber' | 'description'>;
  thumbnailPath: FilePath | null;
  photoCount: number;
  /** A line below the description, such as the audit's title in a list across audits. */
  caption?: string;
  /** When defined, the row is a checkbox. */
  isChecked?: boolean;
  onPress?: () => void;
}

export function FindingRow(props: FindingRowProps): ReactElement {
  const { finding, level, thumbnailPath, photoCount, caption, isChecked, chips = [] } = props;
  const currentDate = useCurrentDate();
  const label = [
    `${finding.findingNumber}. ${finding.description}`,
    caption,
    level.name,
    findingStateLabels[getFindingState(finding)],
    isOpen(finding) && finding.dueDate && formatDueDate(finding.dueDate, currentDate),
    ...chips.map((chip) => chip && chip.label),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <PressableRow
      label={label}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={props.onPress}
    >
      <Row gap="md" align="flex-start" flex={1}>
        <Thumbnail path={thumbnailPath} photoCount={photoCount} />
        <Stack gap="xs" flex={1}>
          <Text numberOfLines={3}>
            <Text style={{ fontFamily: fontFamilies.bold }}>{finding.findingNumber}. </Text>
            {finding.description}
          </Text>
          {!!caption && (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {caption}
            </Text>
          )}
          <FindingFacts finding={finding} level={level} chips={chips} />
        </Stack>
      </Row>
      {isChecked !== undefined && <CheckboxMark isChecked={isChecked} />}
    </PressableRow>
  );
}
