import { useTranslation } from 'react-i18next';
import { feelingsCreateBodyNoteMax } from '../../../api/generated/schemas';
import {
  AppText,
  Button,
  ButtonRow,
  ChoiceGroup,
  ScreenLayout,
  TextField,
} from '../../../components';
import { usePartnerName } from '../../../session';
import { useEmotionGlow } from '../characters/useEmotionGlow';
import { useFeelingForm } from '../useFeelingForm';
import { NEEDS } from '../vocabulary';
import { EmotionPicker } from './EmotionPicker';
import { IntensityPicker } from './IntensityPicker';

export function FeelingForm() {
  const { t } = useTranslation('feelings');
  const name = usePartnerName();
  const { values, getFieldProps, submitFeeling } = useFeelingForm();
  const glowColor = useEmotionGlow(values.emotion);
  const notePlaceholder = values.emotion
    ? t('form.emotionNotePlaceholder', { emotion: t(`emotions.${values.emotion}.adjective`) })
    : t('form.notePlaceholder');

  const footer = (
    <ButtonRow>
      <Button
        variant="tonal"
        label={t('form.keepPrivate')}
        onPress={() => submitFeeling({ isPrivate: true })}
      />
      <Button label={t('share', { name })} onPress={() => submitFeeling({ isPrivate: false })} />
    </ButtonRow>
  );

  return (
    <ScreenLayout
      title={t('form.title')}
      glowColor={glowColor}

      footer={footer}
    >
      <AppText role="heading" variant="headline">
        {t('form.heading')}
      </AppText>
      <EmotionPicker {...getFieldProps('emotion')} />
      <IntensityPicker {...getFieldProps('intensity')} />
      <ChoiceGroup
        label={t('form.needLabel')}
        options={NEEDS.map((need) => ({ value: need, label: t(`needs.${need}.label`) }))}
        minOptionWidth={96}
        isOptional
        {...getFieldProps('need')}
      />
      <TextField
        label={t('form.noteLabel')}
        isLabelHidden
        placeholder={notePlaceholder}
        textVariant="note"
        multiline
        characterLimit={feelingsCreateBodyNoteMax}
        {...getFieldProps('note')}
      />
    </ScreenLayout>
  );
}
