import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';

interface FirstRunStateProps {
  onCreate: () => void;
  onImport: () => void;
}

export function FirstRunState({ onCreate, onImport }: FirstRunStateProps): ReactElement {
  return (
    <EmptyState
      illustration="clipboard"
      title="No audits yet"
      text="Start an audit on site, or open one that an auditor sent you."
      actions={
        <>
          <Button label="New audit" icon="plus" onPress={onCreate} />
          <Button label="Import bundle" icon="download" variant="tonal" onPress={onImport} />
          <Row justify="center" padding="sm">
            <Icon name="lock" size={16} color="secondary" />
            <Text variant="caption" color="secondary">
              No account. Everything stays on this phone.
            </Text>
          </Row>
        </>
      }
    />
  );
}
