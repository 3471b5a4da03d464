import type { Logger } from "@sheaf/core/runtime";
import { Component, type ComponentType, type ReactNode } from "react";

interface ErrorBoundaryProps {
  logger: Logger;
  Fallback: ComponentType<{ onRetry: () => void }>;
  children: ReactNode;
}

/** Logs a rendering error on the device, and shows `Fallback` until it calls `onRetry`. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.logger.error("render.failed", error);
  }

  override render() {
    const { Fallback, children } = this.props;
    if (!this.state.hasFailed) return children;
    return <Fallback onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
