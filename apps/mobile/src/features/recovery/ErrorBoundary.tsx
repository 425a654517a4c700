import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen.tsx';

interface ErrorBoundaryState {
  failure: { error: unknown } | null;
}

/** Replaces `children` with the recovery screen after a render error, which would otherwise end the process. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (failure === null) {
      return this.props.children;
    }
    return <RecoveryScreen error={failure.error} onReopen={() => this.setState({ failure: null })} />;
  }
}
