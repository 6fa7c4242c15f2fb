import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useImportBundle } from '../../components/bundles/use-import-bundle';
import { QueryPlaceholder } from '../../components/query-placeholder';
import { useAuditCounts } from '../../hooks/use-audit-list';
import { usePlatform } from '../../hooks/use-service-context';
import { FloatingButton } from '../../ui/floating-button';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { FirstRunState } from './first-run-state';
import { SegmentedAuditList } from './segmented-audit-list';

export function AuditListScreen(): ReactElement {
  const navigation = useNavigation();
  const { crypto } = usePlatform();
  const importBundle = useImportBundle();
  const countsQuery = useAuditCounts();
  const counts = countsQuery.data;
  const hasAudits = counts !== undefined && counts.owned + counts.received > 0;
  const startImport = (): void => void importBundle();
  const createAudit = (): void =>
    navigation.navigate('AuditEditor', { auditId: crypto.createUuid() });

  return (
    <Screen
      isTab
      title="Audits"
      layout={hasAudits ? 'fixed' : 'scroll'}
      actions={
        <>
          {hasAudits && <IconButton icon="download" label="Import bundle" onPress={startImport} />}
          <IconButton
            icon="settings"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      floatingButton={hasAudits && <FloatingButton label="New audit" onPress={createAudit} />}
    >
      {!counts && <QueryPlaceholder query={countsQuery} />}
      {counts && !hasAudits && <FirstRunState onCreate={createAudit} onImport={startImport} />}
      {hasAudits && <SegmentedAuditList counts={counts} onImport={startImport} />}
    </Screen>
  );
}
