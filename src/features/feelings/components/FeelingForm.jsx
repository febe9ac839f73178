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
import { useCurrentUser } from '../../../session';
import { useEmotionGlow } from '../characters/useEmotionGlow';
import { useFeelingForm } from '../useFeelingForm';
import { NEEDS } from '../vocabulary';
import { EmotionPicker } from './EmotionPicker';
import { IntensityPicker } from './IntensityPicker';

/** Returns a ScrollView ref that keeps the field being typed in, or an invalid one, in view. */
function useScrollToActiveField({ emotion: emotionError, note: noteError }) {
  const scrollView = useRef(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  useEffect(() => {
    if (isKeyboardVisible || noteError) scrollView.current.scrollToEnd();
  }, [isKeyboardVisible, noteError]);
  useEffect(() => {
    if (emotionError) scrollView.current.scrollTo({ y: 0 });
  }, [emotionError]);
  return scrollView;
}

export function FeelingForm() {
  const { t } = useTranslation('feelings');
  const { partner } = useCurrentUser();
  const { values, fieldErrors, getFieldProps, submitFeeling } = useFeelingForm();
  const scrollView = useScrollToActiveField(fieldErrors);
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
      <Button
        label={t('share', { name: partner.displayName })}
        onPress={() => submitFeeling({ isPrivate: false })}
      />
    </ButtonRow>
  );

  return (
    <ScreenLayout
      title={t('form.title')}
      glowColor={glowColor}
      isScrollable={false}
      footer={footer}
    >
      <ScrollContent ref={scrollView}>
        <AppText role="heading" variant="headline">
          {t('form.heading')}
        </AppText>
        <EmotionPicker {...getFieldProps('emotion')} />
        <IntensityPicker {...getFieldProps('intensity')} />
        <ChoiceGroup
          label={t('form.needLabel')}
          options={NEEDS.map((need) => ({ value: need, label: t(`needs.${need}.label`) }))}
          columnCount={3}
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
