import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

interface BoundaryState {
  hasFailed: boolean;
}

export class RenderErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved records and unfinished inspections are still here."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
