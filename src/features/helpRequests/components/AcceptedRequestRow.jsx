import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { usePartnerName } from '../../../session';
import { EntryIcon } from '../../entries';
import { formatRequestDetail, formatRequestTitle } from '../wording';
import { CompleteRequestButton } from './RequestActions';

/** `request` is an item of `useAcceptedRequests()`. */
export const AcceptedRequestRow = memo(function AcceptedRequestRow({ request }) {
  const { t } = useTranslation('helpRequests');
  const navigation = useNavigation();
  const name = usePartnerName();
  return (
    <ListRow
      leading={<EntryIcon entry={request} />}
      title={formatRequestTitle(request)}
      subtitle={t('forPartner', { name, detail: formatRequestDetail(request) })}
      onPress={() => navigation.navigate('Plans', { tab: 'requests' })}
      trailing={<CompleteRequestButton request={request} />}
    />
  );
});
