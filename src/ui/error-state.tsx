import type { ReactElement } from 'react';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  /** What happened and what to do next. */
  message: string;
  onRetry?: () => void;
}

export function ErrorState({
  title = 'Something went wrong',
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration="error"
      title={title}
      text={message}
      actions={onRetry && <Button label="Try again" icon="rotate-ccw" onPress={onRetry} />}
    />
  );
}
