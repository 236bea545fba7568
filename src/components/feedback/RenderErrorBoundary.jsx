import { Component } from "react";

import { AppButton } from "@/components/button/AppButton";
import { EmptyListView } from "@/components/feedback/EmptyListView";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { resetScreenState } from "@/hooks/queries/queryClient";
import { getText } from "@/utils/locale";

export class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  restartApp = () => {
    resetScreenState();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenFrame>
        <ScrollBody>
          <EmptyListView
            icon="lifebuoy"
            title={getText("renderError.title")}
            message={getText("renderError.message")}
          >
            <AppButton label={getText("renderError.restart")} onPress={this.restartApp} />
          </EmptyListView>
        </ScrollBody>
      </ScreenFrame>
    );
  }
}
