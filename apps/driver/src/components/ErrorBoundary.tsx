import { text } from "@haulpost/core";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode } from "react";
import { log } from "../platform/log";
import { EmptyHint, PageFrame } from "../ui";

interface Props {
  children: ReactNode;
  onBack?: () => void;
}

/** Keeps a fault in one screen from taking the app down. Drafts and the queue live in the client, out of its reach. */
export class ErrorBoundary extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    log.failure("draw a screen", error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    const action = { label: text.common.retry, onPress: () => this.setState({ hasCrashed: false }) };
    return (
      <PageFrame title={text.common.appName} onBack={this.props.onBack}>
        <EmptyHint icon={TriangleAlert} {...text.common.crash} action={action} testID="screen-crashed" />
      </PageFrame>
    );
  }
}
