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
  useIsKeyboardVisible,
} from '../../../components';
import { usePartnerName } from '../../../session';
import { useEmotionGlow } from '../characters/useEmotionGlow';
import { useFeelingForm } from '../useFeelingForm';
import { NEEDS } from '../vocabulary';
import { EmotionPicker } from './EmotionPicker';
import { IntensityPicker } from './IntensityPicker';

/** Returns ScrollView props that keep the note above the keyboard and an invalid field in view. */
function useScrollToActiveField({ emotion: emotionError, note: noteError }) {
  const ref = useRef(null);
  const isKeyboardVisible = useIsKeyboardVisible();

  function scrollToActiveNote() {
    if (isKeyboardVisible || noteError) ref.current?.scrollToEnd();
  }

  useEffect(scrollToActiveNote, [isKeyboardVisible, noteError]);
  useEffect(() => {
    if (emotionError) ref.current.scrollTo({ y: 0 });
  }, [emotionError]);

  // On Android, the view is resized after the keyboard event.
  return { ref, onLayout: scrollToActiveNote };
}

export function FeelingForm() {
  const { t } = useTranslation('feelings');
  const name = usePartnerName();
  const { values, fieldErrors, getFieldProps, submitFeeling } = useFeelingForm();
  const scrollProps = useScrollToActiveField(fieldErrors);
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
      <ScrollContent {...scrollProps}>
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
