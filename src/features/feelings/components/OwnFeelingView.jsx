import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ButtonRow, IconButton, Notice, ScreenLayout } from '../../../components';
import { useCurrentUser } from '../../../session';
import { useEmotionGlow } from '../characters/useEmotionGlow';
import { useFeelingWrites } from '../useFeelingWrites';
import { FailedFeelingActions } from './FailedFeelingActions';
import { FeelingDetails } from './FeelingDetails';

function VisibilityHint({ feeling }) {
  const { t } = useTranslation('feelings');
  const { partner } = useCurrentUser();
  if (feeling.syncStatus) return null;
  if (feeling.isPrivate) return <Notice icon={Lock} message={t('detail.privateHint')} />;
  if (feeling.reply) return null;
  return (
    <AppText variant="detail" color="secondaryText" align="center">
      {t('detail.sharedHint', { name: partner?.displayName })}
    </AppText>
  );
}

function OwnFeelingActions({ feeling }) {
  const { t } = useTranslation('feelings');
  const navigation = useNavigation();
  const { partner } = useCurrentUser();
  const { shareFeeling, withdrawFeeling } = useFeelingWrites();

  // Share and Withdraw have the same position, so a double tap must not reach the other one.
  function changeVisibility(writeChange) {
    navigation.goBack();
    writeChange(feeling);
  }

  if (feeling.syncStatus === 'failed') return <FailedFeelingActions feeling={feeling} />;
  if (feeling.isPrivate) {
    const label = t('share', { name: partner?.displayName });
    return <Button icon={Send} label={label} onPress={() => changeVisibility(shareFeeling)} />;
  }
  return (
    <ButtonRow>
      <Button
        variant="tonal"
        icon={EyeOff}
        label={t('detail.withdraw')}
        onPress={() => changeVisibility(withdrawFeeling)}
      />
      {feeling.need === 'hand' && (
        <Button
          icon={HandHelping}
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
