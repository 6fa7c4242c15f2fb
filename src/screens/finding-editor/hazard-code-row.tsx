import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { getHazardCodeTitle } from '../../domain/hazard-codes';
import { useRecentHazardCodes } from '../../hooks/use-finding-suggestions';
import { ListRow } from '../../ui/list-row';
import { useOverlay } from '../../ui/overlay';
import type { FindingFieldProps } from './finding-field-props';
import { HazardCodeSheet } from './hazard-code-sheet';

export function HazardCodeRow({ form }: FindingFieldProps): ReactElement {
  const { showOverlay } = useOverlay();
  const recentCodes = useRecentHazardCodes();
  const hazardCode = useWatch({ control: form.control, name: 'hazardCode' });

  async function chooseCode(): Promise<void> {
    const code = await showOverlay<string>((close) => (
      <HazardCodeSheet selectedCode={hazardCode} recentCodes={recentCodes} onClose={close} />
    ));
    if (code !== undefined) form.setValue('hazardCode', code);
  }

  return (
    <ListRow
      title="Hazard code"
      value={hazardCode || 'None'}
      valueColor={hazardCode ? 'primary' : 'secondary'}
      subtitle={getHazardCodeTitle(hazardCode)}
      onPress={() => void chooseCode()}
    />
  );
}
