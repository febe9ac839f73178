import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import {
  Button,
  OfflineNotice,
  QueryStateView,
  RecordList,
  ScrollContent,
  SectionHeading,
  StateMessage,
} from '../../../components';
import { useCurrentUser, usePartnerName } from '../../../session';
import { useCards } from '../api';
import { useUnseenOpening } from '../useUnseenOpening';
import { CardsIllustration } from '../components/CardsIllustration';
import { CardsSoloPrompt } from '../components/CardsSoloPrompt';
import { CollectionTile } from '../components/CollectionTile';
import { SealedCards } from '../components/SealedCards';

function SealedSection({ cards }) {
  const { t } = useTranslation('surpriseCards');
  const partnerName = usePartnerName();
  const navigation = useNavigation();
  const writeAction = {
    label: t('write'),
    icon: PenLine,
    onPress: () => navigation.navigate('SurpriseCardForm'),
  };
  if (cards.length === 0) {
    return (
      <StateMessage
        illustration={<CardsIllustration />}
        title={t('intro.title', { name: partnerName })}
        message={t('intro.message')}
        action={writeAction}
      />
    );
  }
  return (
    <>
      <SealedCards cards={cards} />
      <Button variant="tonal" {...writeAction} />
    </>
  );
}

function CardList() {
  const { t } = useTranslation('surpriseCards');
  const sealedQuery = useCards('sealed');
  const revealedQuery = useCards('revealed');
  const revealedCards = revealedQuery.data ?? [];
  useUnseenOpening(revealedCards);

  const unloadedQuery = [sealedQuery, revealedQuery].find((query) => !query.data);
  if (unloadedQuery) {
    const refetch = () => Promise.all([sealedQuery.refetch(), revealedQuery.refetch()]);
    return (
      <ScrollContent>
        <QueryStateView query={{ ...unloadedQuery, refetch }} />
      </ScrollContent>
    );
  }

  const header = (
    <>
      <OfflineNotice message={t('offline')} />
      <SealedSection cards={sealedQuery.data} />
      {revealedCards.length > 0 && <SectionHeading>{t('collection')}</SectionHeading>}
    </>
  );
  return (
    <RecordList
      query={revealedQuery}
      records={revealedCards}
      numColumns={2}
      renderItem={({ item, index }) => (
        <CollectionTile card={item} isLeftColumn={index % 2 === 0} />
      )}
      header={header}
    />
  );
}

export function SurpriseCardsTab() {
  const { partner } = useCurrentUser();
  if (partner) return <CardList />;
  return (
    <ScrollContent>
      <CardsSoloPrompt />
    </ScrollContent>
  );
}
