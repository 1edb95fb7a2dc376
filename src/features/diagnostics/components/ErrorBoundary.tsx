import { Component, type ReactNode } from 'react';

import { Column, EmptyState, Screen } from '../../../shared/components';
import { t } from '../../../shared/i18n';

interface Props {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Replaces screens that failed to render, and mounts them anew on request. */
export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen>
        <Column fill justify="center">
          <EmptyState
            icon="lifebuoy"
            tone="warning"
            title={t('diagnostics.title')}
            message={t('diagnostics.message')}
            action={{
              label: t('diagnostics.recover'),
              onPress: () => this.setState({ hasFailed: false }),
            }}
          />
        </Column>
      </Screen>
    );
  }
}
