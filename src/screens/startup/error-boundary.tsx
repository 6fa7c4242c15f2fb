import { Component, type ReactNode } from 'react';

import type { AppShell } from '../../platform/device';
import { StartupErrorScreen } from './startup-error-screen';

interface ErrorBoundaryProps {
  appShell: AppShell;
  children: ReactNode;
}

/** Retrying mounts the navigator again, which reopens any draft. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <StartupErrorScreen
        appShell={this.props.appShell}
        title="Something went wrong"
        message="Your audits and drafts are safe. Try again to continue."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
