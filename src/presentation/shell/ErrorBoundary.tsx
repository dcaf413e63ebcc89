import { Component, type ReactNode } from 'react';

import { Button } from '../components/Button';
import { Page } from '../components/Page';
import { Text } from '../components/Text';

/** Says nothing of the error itself, and reports it nowhere. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Page
        title="Something went wrong"
        footer={<Button label="Try again" onPress={() => this.setState({ failed: false })} />}
      >
        <Text tone="dim">
          This screen could not be shown. What you have written is still on this device.
        </Text>
      </Page>
    );
  }
}
