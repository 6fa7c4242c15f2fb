import type { ReactElement } from 'react';

import type { SeverityLevel } from '../domain/records/severity';
import { LevelIndicator } from '../ui/level-indicator';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import type { TextVariant } from '../ui/tokens';

interface SeverityLabelProps {
  level: SeverityLevel;
  variant?: TextVariant;
}

export function SeverityLabel({
  level,
  variant = 'captionStrong',
}: SeverityLabelProps): ReactElement {
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <LevelIndicator level={level.index + 1} levelCount={level.count} />
      <Text variant={variant}>{level.name}</Text>
    </Row>
  );
}
