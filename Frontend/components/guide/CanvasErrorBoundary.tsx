import { Component, type ReactNode } from 'react';

interface CanvasErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Keeps a failure of the GL renderer from reaching the screen's own error boundary. */
export class CanvasErrorBoundary extends Component<CanvasErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}
