import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ButtonRow, IconButton, Notice, ScreenLayout } from '../../../components';
import { usePartnerName } from '../../../session';
import { useEmotionGlow } from '../characters/useEmotionGlow';
import { useFeelingWrites } from '../useFeelingWrites';
import { FailedFeelingActions } from './FailedFeelingActions';
import { FeelingDetails } from './FeelingDetails';

function VisibilityHint({ feeling }) {
  const { t } = useTranslation('feelings');
  const name = usePartnerName();
  if (feeling.syncStatus) return null;
  if (feeling.isPrivate) return <Notice icon={Lock} message={t('detail.privateHint')} />;
  if (feeling.reply) return null;
  return (
    <AppText variant="detail" color="secondaryText" align="center">
      {t('detail.sharedHint', { name })}
    </AppText>
  );
}

function OwnFeelingActions({ feeling }) {
  const { t } = useTranslation('feelings');
  const navigation = useNavigation();
  const name = usePartnerName();
  const { shareFeeling, withdrawFeeling } = useFeelingWrites();

  // Share and Withdraw have the same position, so a double tap must not reach the other one.
  function changeVisibility(writeChange) {
    navigation.goBack();
    writeChange(feeling);
  }

  if (feeling.syncStatus === 'failed') return <FailedFeelingActions feeling={feeling} />;
  if (feeling.isPrivate) {
    const label = t('share', { name });
    return <Button icon={Send} label={label} onPress={() => changeVisibility(shareFeeling)} />;
  }
  return (
    <ButtonRow>
      <Button
        variant="tonal"

        label={t('detail.withdraw')}
        onPress={() => changeVisibility(withdrawFeeling)}
      />
      {feeling.need === 'hand' && (
        <Button
          label={t('detail.askForHelp')}
          onPress={() => navigation.navigate('HelpRequestForm')}
        />
      )}
    </ButtonRow>
  );
}

export function OwnFeelingView({ feeling }) {
  const { t } = useTranslation('feelings');
  const navigation = useNavigation();
  const glowColor = useEmotionGlow(feeling.emotion);
  const { deleteFeelingWithUndo } = useFeelingWrites();

  function deleteFeeling() {
    navigation.goBack();
    deleteFeelingWithUndo(feeling);
  }

  return (
    <ScreenLayout
      title={t('detail.ownTitle')}
      glowColor={glowColor}
      action={<IconButton icon={Trash} label={t('detail.delete')} onPress={deleteFeeling} />}
      footer={<OwnFeelingActions feeling={feeling} />}
    >
      <FeelingDetails feeling={feeling}>
        <VisibilityHint feeling={feeling} />
      </FeelingDetails>
    </ScreenLayout>
  );
}
