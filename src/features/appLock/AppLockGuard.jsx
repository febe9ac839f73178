import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark, HasLayoutContext, StandaloneScreen, StateMessage } from '../../components';
import { spacing } from '../../theme';
import { useAppLock } from './useAppLock';

/** Covers `children` while locked. They stay mounted, so an open form keeps its state. */
export function AppLockGuard({ children }) {
  const { t } = useTranslation('appLock');
  const { isLocked, isCovered, unlockApp } = useAppLock();
  return (
    <>
      <View collapsable={false} style={[styles.content, isLocked && styles.hidden]}>
        <HasLayoutContext value={!isLocked}>{children}</HasLayoutContext>
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <StandaloneScreen>
            <StateMessage
              illustration={
                <View style={styles.mark}>
                  <BrandMark size={96} />
                </View>
              }
              title={t('title')}
              message={isLocked && t('message')}
              action={isLocked && { label: t('unlock'), icon: LockOpen, onPress: unlockApp }}
            />
          </StandaloneScreen>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { display: 'none' },
  mark: { marginBottom: spacing.lg },
});
