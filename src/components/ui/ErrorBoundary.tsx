import { Component, type ReactNode } from "react";

interface ErrorBoundaryProps {
  renderFallback(error: Error, resetBoundary: () => void): ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  error: Error | null;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    return error
      ? this.props.renderFallback(error, () => this.setState({ error: null }))
      : this.props.children;
  }
}
