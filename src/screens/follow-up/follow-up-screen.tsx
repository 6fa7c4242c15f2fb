import type { ReactElement } from 'react';

import { QueryScreen } from '../../components/query-screen';
import { useFollowUpData } from '../../hooks/use-follow-up-data';
import type { ScreenProps } from '../../navigation/routes';
import { RecheckList } from './recheck-list';

export function FollowUpScreen({ route }: ScreenProps<'FollowUp'>): ReactElement {
  return (
    <QueryScreen query={useFollowUpData(route.params.previousAuditId)}>
      {(data) => <RecheckList key={data.input.id} {...data} />}
    </QueryScreen>
  );
}
