import type { ReactElement } from 'react';

import { getFindingLabel, toInlineLabel, type FindingLabels } from '../domain/text';
import { Banner } from '../ui/banner';

interface MissingPhotosBannerProps {
  findingNumbers: readonly number[];
  labels: FindingLabels;
}

/** Names the findings whose photo files an export could not read. */
export function MissingPhotosBanner({
  findingNumbers,
  labels,
}: MissingPhotosBannerProps): ReactElement | null {
  if (findingNumbers.length === 0) return null;
  const label = getFindingLabel(findingNumbers.length, labels);
  const findings = `${toInlineLabel(label)} ${findingNumbers.join(', ')}`;
  return (
    <Banner
      tone="warning"
      text={`Photos are missing from ${findings}. Everything else is included.`}
    />
  );
}
