import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  OfflineNotice,
  RecordList,
  ScrollContent,
  SoloPrompt,
  StateMessage,
} from '../../../components';
import { getPartnerName, useCurrentUser } from '../../../session';
import { useMarkSeen, useUnreadItems } from '../../unreadItems';
import { useFeelings } from '../api';
import { CharacterGroup } from '../characters/CharacterGroup';
import { TimelineRow } from '../components/TimelineRow';

export function FeelingsTab() {
  const { t } = useTranslation('feelings');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { query, feelings } = useFeelings();
  const unreadItems = useUnreadItems();
  // Replies are shown here in full. A feeling stays unread until its own screen is opened.
  useMarkSeen({ kinds: query.data ? ['feeling_reply'] : [] });

  if (!user.partner) {
    // While solo, `feelings` holds only those that failed to sync.
    return (
      <ScrollContent>
        <SoloPrompt illustration={<CharacterGroup />} message={t('soloMessage')} />
        {feelings.map((feeling) => (
          <TimelineRow key={feeling.id} feeling={feeling} />
        ))}
      </ScrollContent>
    );
  }

  function renderFeeling(feeling) {
    const isUnread = unreadItems.some(
      ({ kind, itemId }) => kind === 'feeling' && itemId === feeling.id,
    );
    return <TimelineRow feeling={feeling} isUnread={isUnread} />;
  }

  const expressAction = {
    label: t('timeline.express'),
    onPress: () => navigation.navigate('ExpressFeeling'),
  };
  const header = (
    <>
      <StateMessage
        illustration={<CharacterGroup size={76} />}
        title={t('form.heading')}
        action={{ ...expressAction, size: 'medium' }}
      />
      <OfflineNotice />
    </>
  );

  return (
    <RecordList
      query={query}
      records={feelings}
      renderRecord={renderFeeling}
      header={feelings.length > 0 && header}
      emptyView={
        <StateMessage
          illustration={<CharacterGroup />}
          title={t('form.heading')}
          message={t('timeline.emptyMessage', { name: getPartnerName(user) })}
          action={expressAction}
        />
      }
    />
  );
}
