import { useNavigation } from '@react-navigation/native';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  OfflineNotice,
  RecordList,
  ScrollContent,
  SectionHeading,
  SoloPrompt,
  StateMessage,
} from '../../../components';
import { useCurrentUser, usePartnerName } from '../../../session';
import { useMarkSeen } from '../../unreadItems';
import { useRequests } from '../api';
import { buildInboxRows } from '../requestState';
import { getModeKey } from '../wording';
import { ActiveRequestCard } from '../components/ActiveRequestCard';
import { PastRequestCard } from '../components/PastRequestCard';
import { SharedBasketIllustration } from '../components/SharedBasketIllustration';

const UNREAD_KINDS = ['help_request', 'help_request_update'];

function RequestInbox() {
  const { t } = useTranslation('helpRequests');
  const partnerName = usePartnerName();
  const navigation = useNavigation();
  const { query, requests } = useRequests();
  useMarkSeen({ kinds: query.isSuccess ? UNREAD_KINDS : [] });

  function getComposeProps({ isOffer }) {
    return {
      icon: isOffer ? HandHelping : Send,
      label: t(`${getModeKey(isOffer)}.compose`),
      onPress: () => navigation.navigate('HelpRequestForm', { isOffer }),
    };
  }

  function renderRow({ id, type, request }) {
    if (type === 'active') return <ActiveRequestCard request={request} />;
    if (type === 'past') return <PastRequestCard request={request} />;
    return <SectionHeading>{t(`sections.${id}`, { name: partnerName })}</SectionHeading>;
  }

  return (
    <RecordList
      query={query}
      records={buildInboxRows(requests)}
      renderRecord={renderRow}
      getItemType={(row) => row.type}
      header={
        requests.length > 0 && (
          <>
            <OfflineNotice message={t('offline')} />
            <ButtonRow>
              <Button variant="tonal" size="medium" {...getComposeProps({ isOffer: false })} />
              <Button variant="tonal" size="medium" {...getComposeProps({ isOffer: true })} />
            </ButtonRow>
          </>
        )
      }
      emptyView={
        <StateMessage
          illustration={<SharedBasketIllustration />}
          title={t('empty.title')}
          message={t('empty.message', { name: partnerName })}
          action={getComposeProps({ isOffer: false })}
        >
          <Button variant="text" size="medium" {...getComposeProps({ isOffer: true })} />
        </StateMessage>
      }
    />
  );
}

export function RequestsTab() {
  const { t } = useTranslation('helpRequests');
  const { partner } = useCurrentUser();
  if (partner) return <RequestInbox />;
  return (
    <ScrollContent>
      <SoloPrompt illustration={<SharedBasketIllustration />} message={t('solo')} />
    </ScrollContent>
  );
}
