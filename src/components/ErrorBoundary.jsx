import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorIllustration } from './illustrations';
import { StandaloneScreen } from './StandaloneScreen';
import { StateMessage } from './StateMessage';

export function FatalErrorScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <StandaloneScreen>
      <StateMessage
        illustration={<ErrorIllustration />}
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </StandaloneScreen>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <FatalErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
