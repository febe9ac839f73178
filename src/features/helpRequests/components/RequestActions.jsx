import Check from 'lucide-react-native/icons/check';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components';
import { spacing } from '../../../theme';
import { useRequestActions } from '../api';
import { listRequestActions, needsAnswer } from '../requestState';
import { formatRequestTitle } from '../wording';

const ICONS_BY_ACTION = { accept: HandHelping, complete: Check };

/** Every button that applies to an active request. */
export function RequestActions({ request }) {
  const { t } = useTranslation('helpRequests');
  const { runAction, pendingAction } = useRequestActions(request);
  const { primary, secondary } = listRequestActions(request);
  const secondaryProps = needsAnswer(request)
    ? { variant: 'surface', size: 'medium' }
    : { variant: 'text', size: 'small' };

  function getActionProps(action) {
    return {
      label: t(`actions.${action}`, { context: request.acceptedAt ? 'accepted' : undefined }),
      icon: ICONS_BY_ACTION[action],
      isLoading: pendingAction === action,
      onPress: () => runAction(action),
    };
  }

  return (
    <View style={styles.actions}>
      {primary && <Button size="medium" style={styles.primary} {...getActionProps(primary)} />}
      {secondary.map((action) => (
        <Button
          key={action}
          style={styles.secondary}
          {...secondaryProps}
          {...getActionProps(action)}
        />
      ))}
    </View>
  );
}

/** Done, sized for a list row. */
export function CompleteRequestButton({ request }) {
  const { t } = useTranslation('helpRequests');
  const { runAction, pendingAction } = useRequestActions(request);
  return (
    <Button
      variant="tonal"
      size="small"
      label={t('actions.complete')}
      aria-label={t('completeTask', { task: formatRequestTitle(request) })}
      isLoading={pendingAction === 'complete'}
      onPress={() => runAction('complete')}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primary: { width: '100%' },
  secondary: { flexGrow: 1, maxWidth: '100%' },
});
