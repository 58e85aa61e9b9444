import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { restartIfNeeded } from '@/device/host';
import { useServices } from '@/device/services';

import { EmptyState } from '../empty-state';
import { Screen } from '../screen';

interface CatcherProps {
  children: ReactNode;
  onError: (error: unknown) => void;
}

function Failure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title="">
      <EmptyState
        picture="error"
        title={t('shell.crash.title')}
        message={t('shell.crash.body')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}

class Catcher extends Component<CatcherProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  retry = (): void => {
    restartIfNeeded();
    this.setState({ failed: false });
  };

  override render(): ReactNode {
    return this.state.failed ? <Failure onRetry={this.retry} /> : this.props.children;
  }
}

/** Keeps a fault in one screen from closing the app. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  return <Catcher onError={(error) => crashReporter?.report(error)}>{children}</Catcher>;
}

/** For a navigator's `screenLayout`, which is called as a function and so may use no hook. */
export function withScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
