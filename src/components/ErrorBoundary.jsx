import { Component } from "react";
import AdaptersContext from "@context/AdaptersContext";
import CrashScreen from "./CrashScreen";

/** Reports a rendering error and offers to restart the screens. React has no hook for this. */
class ErrorBoundary extends Component {
  static contextType = AdaptersContext;

  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error, { componentStack }) {
    const { crashReporter, launchScreen } = this.context;
    launchScreen.hide();
    crashReporter.report(error, { componentStack });
  }

  render() {
    if (this.state.hasCrashed) {
      return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
    }
    return this.props.children;
  }
}

export default ErrorBoundary;
