import type { Logger } from "@sheaf/core/runtime";
import { Component, type ReactNode } from "react";
import { Screen, ScreenStateView } from "../components/ui";
import { i18n } from "../i18n";

interface ErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

/** Logs a rendering error on the device, and offers to mount `children` again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.logger.error("render.failed", error);
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <ScreenStateView
          tone="error"
          icon="alert-circle-outline"
          title={i18n.t("app.crash.title")}
          description={i18n.t("app.crash.description")}
          action={{
            label: i18n.t("app.crash.action"),
            onPress: () => this.setState({ hasFailed: false })
          }}
        />
      </Screen>
    );
  }
}
