import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ButtonRow, useIsNarrowScreen } from '../../../components';
import { spacing } from '../../../theme';
import { useJarHeight } from '../useJarHeight';
import { useMomentDraw } from '../useMomentDraw';
import { Jar } from './Jar';
import { useAddMomentAction } from './JarStates';
import { MomentSheet } from './MomentSheet';

export function FilledJar({ momentCount, storedMoments, moments }) {
  const { t } = useTranslation('moments');
  // A narrow screen gets smaller text and no Add icon, so that Shake needs no scrolling.
  const isNarrow = useIsNarrowScreen();
  const { icon: addIcon, ...addAction } = useAddMomentAction();
  const { drawnMoment, isDrawing, drawMoment, closeMoment } = useMomentDraw({
    storedMoments,
    moments,
  });
  return (
    <>
      <View style={styles.jar}>
        <Jar momentCount={momentCount} height={useJarHeight()} isShaking={isDrawing} />
        <AppText
          role="heading"
          variant={isNarrow ? 'title' : 'headline'}
          align="center"
          style={styles.heading}
        >
          {t('count', { count: momentCount })}
        </AppText>
        <AppText variant={isNarrow ? 'detail' : 'body'} color="secondaryText" align="center">
          {t('shakeHint')}
        </AppText>
      </View>
      <ButtonRow>
        <Button variant="tonal" icon={isNarrow ? null : addIcon} {...addAction} />
        <Button label={t('shake')} icon={Sparkles} onPress={drawMoment} />
      </ButtonRow>
      <MomentSheet moment={drawnMoment} title={t('drawnTitle')} onClose={closeMoment}>
        {momentCount > 1 && <Button label={t('shakeAgain')} icon={Sparkles} onPress={drawMoment} />}
      </MomentSheet>
    </>
  );
}

const styles = StyleSheet.create({
  jar: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  heading: { marginTop: spacing.sm },
});
