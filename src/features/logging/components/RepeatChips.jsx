import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Chip, HorizontalScroll, useHasLargeText } from '../../../components';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { buildRepeatFields, useLogEntries } from '../../entries';
import { useRepeatTasks } from '../useRepeatTasks';

const DOUBLE_TAP_INTERVAL_MS = 500;

function RepeatChip({ task, onLog }) {
  const { t } = useTranslation('logging');
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const lastLoggedAt = useRef(-Infinity);
  const openForm = () => navigation.navigate('LogRepeat', { task });

  function logTask() {
    if (performance.now() - lastLoggedAt.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastLoggedAt.current = performance.now();
    onLog([buildRepeatFields(task)]);
  }

  return (
    <Chip
      icon={Plus}
      label={task.title}
      aria-label={t('repeat.label', { title: task.title })}
      accessibilityActions={[{ name: 'longpress', label: t('repeat.editFirst') }]}
      onAccessibilityAction={openForm}
      onPress={logTask}
      onLongPress={openForm}
      style={!hasLargeText && styles.chip}
      trailing={
        task.minutes && (
          <AppText variant="detail" color="secondaryText">
            {t('repeat.minutes', { minutes: task.minutes })}
          </AppText>
        )
      }
    />
  );
}

const RepeatChipRow = memo(function RepeatChipRow({ tasks }) {
  const logEntries = useLogEntries();
  return (
    <HorizontalScroll style={styles.row}>
      {tasks.map((task) => (
        <RepeatChip key={task.title} task={task} onLog={logEntries} />
      ))}
    </HorizontalScroll>
  );
});

export const RepeatChips = memo(function RepeatChips() {
  return <RepeatChipRow tasks={useRepeatTasks()} />;
});

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, marginVertical: -2 },
  chip: { maxWidth: 260 },
});
