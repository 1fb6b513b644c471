import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your inspections are safe. Try again to go back to your list."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
