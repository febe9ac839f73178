import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { feelingsCreateBodyNoteMax } from '../../../api/generated/schemas';
import {
  AppText,
  Button,
  ButtonRow,
  ChoiceGroup,
  ScreenLayout,
  ScrollContent,
  TextField,
} from '../../../components';
import { usePartnerName } from '../../../session';
import { useEmotionGlow } from '../characters/useEmotionGlow';
import { useFeelingForm } from '../useFeelingForm';
import { NEEDS } from '../vocabulary';
import { EmotionPicker } from './EmotionPicker';
import { IntensityPicker } from './IntensityPicker';

/** Returns a ref for the ScrollView, which scrolls to a field when it becomes invalid. */
function useScrollToInvalidField({ emotion: emotionError, note: noteError }) {
  const scrollViewRef = useRef(null);
  useEffect(() => {
    if (emotionError) scrollViewRef.current.scrollTo({ y: 0 });
    else if (noteError) scrollViewRef.current.scrollToEnd();
  }, [emotionError, noteError]);
  return scrollViewRef;
}

export function FeelingForm() {
  const { t } = useTranslation('feelings');
  const name = usePartnerName();
  const { values, fieldErrors, getFieldProps, submitFeeling } = useFeelingForm();
  const scrollViewRef = useScrollToInvalidField(fieldErrors);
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
      isScrollable={false}
      footer={footer}
    >
      <ScrollContent ref={scrollViewRef}>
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
      </ScrollContent>
    </ScreenLayout>
  );
}
