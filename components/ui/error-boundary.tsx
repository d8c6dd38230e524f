import { Component, type ReactNode } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  failed: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { failed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen title="Pipday">
        <ErrorState
          title="This screen could not be shown"
          body="Everything you have saved is safe. Try again, or close Pipday and open it again."
          onRetry={() => this.setState({ failed: false })}
        />
      </Screen>
    );
  }
}
