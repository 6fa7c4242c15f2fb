import type { ReactElement } from 'react';

import type { FindingFilter } from '../../domain/finding-filter';
import { useAction } from '../../hooks/use-action';
import { useProgressDialog } from '../../hooks/use-progress-dialog';
import { shareFindingList } from '../../services/exports/share-finding-list';
import { IconButton } from '../../ui/icon-button';

interface ExportFindingsButtonProps {
  /** Describes `filter` in the file name. */
  title: string;
  filter: FindingFilter;
}

export function ExportFindingsButton(props: ExportFindingsButtonProps): ReactElement {
  const { runAction } = useAction();
  const runWithProgress = useProgressDialog();

  function shareFindings(): void {
    void runAction(
      (context) =>
        runWithProgress('Preparing the workbook', (options) =>
          shareFindingList(context, props, options),
        ),
      'Could not export',
    );
  }

  return <IconButton icon="share" label="Export to Excel" onPress={shareFindings} />;
}
