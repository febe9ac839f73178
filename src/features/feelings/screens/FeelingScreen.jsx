import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryStateView, ScreenLayout, StateMessage } from '../../../components';
import { useCurrentUser } from '../../../session';
import { useMarkSeen } from '../../unreadItems';
import { useFeeling } from '../api';
import { EmotionCharacter } from '../characters/EmotionCharacter';
import { OwnFeelingView } from '../components/OwnFeelingView';
import { PartnerFeelingView } from '../components/PartnerFeelingView';

function RemovedFeelingMessage() {
  const { t } = useTranslation('feelings');
  const navigation = useNavigation();
  const openTimeline = () => navigation.navigate('Connect', { tab: 'feelings' });
  return (
    <StateMessage
      illustration={<EmotionCharacter emotion="calm" size={120} />}
      title={t('common:errors.not_found')}
      action={{ label: t('detail.showAll'), variant: 'tonal', onPress: openTimeline }}
    />
  );
}

/** Takes the route parameter `feelingId`. */
export function FeelingScreen({ route }) {
  const { t } = useTranslation('feelings');
  const user = useCurrentUser();
  const { query, record: feeling } = useFeeling(route.params.feelingId);
  useMarkSeen({ itemId: feeling?.id });

  if (!feeling) {
    return (
      <ScreenLayout title={t('detail.title')} hasGlow>
        {query.error?.status === 404 ? <RemovedFeelingMessage /> : <QueryStateView query={query} />}
      </ScreenLayout>
    );
  }
  const FeelingView = feeling.userId === user.id ? OwnFeelingView : PartnerFeelingView;
  return <FeelingView key={feeling.id} feeling={feeling} />;
}
