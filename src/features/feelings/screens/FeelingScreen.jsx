import { useTranslation } from 'react-i18next';
import { QueryStateView, ScreenLayout } from '../../../components';
import { useCurrentUser } from '../../../session';
import { useMarkSeen } from '../../unreadItems';
import { useFeeling } from '../api';
import { OwnFeelingView } from '../components/OwnFeelingView';
import { PartnerFeelingView } from '../components/PartnerFeelingView';

/** Takes the route parameter `feelingId`. */
export function FeelingScreen({ route }) {
  const { t } = useTranslation('feelings');
  const user = useCurrentUser();
  const { query, record: feeling } = useFeeling(route.params.feelingId);
  useMarkSeen({ itemId: feeling?.id });

  if (!feeling) {
    return (
      <ScreenLayout title={t('detail.title')}>
        <QueryStateView query={query} />
      </ScreenLayout>
    );
  }
  const FeelingView = feeling.userId === user.id ? OwnFeelingView : PartnerFeelingView;
  return <FeelingView key={feeling.id} feeling={feeling} />;
}
