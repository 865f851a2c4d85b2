import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  onError: () => void;
  /** `retry` mounts the children again. */
  renderFallback?: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Replaces a tree that threw with its fallback, or with nothing. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback?.(() => this.setState({ hasError: false }));
  }
}
