import { Component } from 'react';
import { FallbackPage } from './FallbackPage';

// Without a message, ErrorState shows its general one, so no exception text reaches the rider.
const RENDER_ERROR = { code: 'RENDER_FAILED' };

/** Retry mounts the navigator again on its first screen. The store, and so every draft, is kept. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return (
        <FallbackPage error={RENDER_ERROR} onRetry={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}
