import { Component } from 'react';

/** Renders `<Fallback onRetry>` instead of `children` after they throw while rendering. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { fallback: Fallback, children } = this.props;
    if (this.state.hasError) {
      return <Fallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return children;
  }
}
