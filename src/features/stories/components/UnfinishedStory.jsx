import { useTranslation } from 'react-i18next';
import { ErrorIllustration, StateMessage } from '../../../components';
import { useRetryStory } from '../api';
import { StorybookIllustration } from './StorybookIllustration';

/** A story that is pending, or failed and can be retried. */
export function UnfinishedStory({ story }) {
  const { t } = useTranslation('stories');
  const retry = useRetryStory(story);
  const hasFailed = story.status === 'failed';
  return (
    <StateMessage
      illustration={hasFailed ? <ErrorIllustration /> : <StorybookIllustration />}
      title={t(`${story.status}.title`)}
      message={t(`${story.status}.message`)}
      action={
        hasFailed && { label: t('failed.retry'), isLoading: retry.isPending, onPress: retry.mutate }
      }
    />
  );
}
