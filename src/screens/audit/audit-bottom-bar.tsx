import type { ReactElement } from 'react';

import type { AuditStep } from '../../domain/audit-next-step';
import { BottomBar } from '../../ui/bottom-bar';
import type { AuditActions } from './use-audit-actions';

interface AuditBottomBarProps {
  step: AuditStep;
  actions: AuditActions;
}

export function AuditBottomBar({ step, actions }: AuditBottomBarProps): ReactElement {
  if (step === 'addFinding' || step === 'export') return <BottomBar primary={actions[step]} />;
  if (step === 'signOff') {
    return <BottomBar secondary={actions.addFinding} primary={actions.signOff} />;
  }
  return (
    <BottomBar
      hint={step === 'importResponse' ? 'Waiting for the site team to answer.' : undefined}
      secondary={actions.export}
      // Without an icon, the longer labels fit beside "Export".
      primary={{ ...actions[step], icon: undefined }}
    />
  );
}
