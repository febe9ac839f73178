import { useTranslation } from 'react-i18next';
import { ErrorIllustration, OfflineIllustration } from './illustrations';
import { LoadingPlaceholder } from './LoadingPlaceholder';
import { StateMessage } from './StateMessage';

/**
 * Shows `children` (an element, or a function of the data) once `query` has data, and until then
 * its loading, offline or error state.
 */
export function QueryStateView({ query, children }) {
  const { t } = useTranslation();
  if (query.error?.status === 404) {
    return <StateMessage illustration={<ErrorIllustration />} title={t('errors.not_found')} />;
  }
  if (query.data !== undefined) {
    return typeof children === 'function' ? children(query.data) : children;
  }

  const retryAction = { label: t('actions.retry'), variant: 'tonal', onPress: query.refetch };
  if (query.isPaused || query.error?.code === 'network_error') {
    return (
      <StateMessage
        illustration={<OfflineIllustration />}
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={query.isPaused ? null : retryAction}
      />
    );
  }
  if (query.isError) {
    return (
      <StateMessage
        illustration={<ErrorIllustration />}
        title={t('states.errorTitle')}
        message={t('states.errorMessage')}
        action={retryAction}
      />
    );
  }
  return <LoadingPlaceholder />;
}
