import { useNavigation, useRoute } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, OfflineNotice, RecordList, StateMessage } from '../../../components';
import { motion } from '../../../theme';
import { NotificationPermissionNotice } from '../../notifications';
import { useTodoGroups, useTodos } from '../api';
import { ChecklistIllustration, TeacupIllustration } from '../components/illustrations';
import { TodoComposer } from '../components/TodoComposer';
import { TodoGroupHeading } from '../components/TodoGroupHeading';
import { TodoRow } from '../components/TodoRow';
import { buildTodoRows } from '../groupTodos';
import { useTodoWrites } from '../useTodoWrites';

function TodoListHeader({ todos, isComplete }) {
  const { t } = useTranslation('todos');
  const openTodos = todos.filter((todo) => !todo.done);
  return (
    <>
      {isComplete ? <OfflineNotice /> : <Notice icon={CloudOff} message={t('partialList')} />}
      {openTodos.some((todo) => todo.remindAt) && <NotificationPermissionNotice offersOptIn />}
      {isComplete && openTodos.length === 0 && (
        <StateMessage
          illustration={<TeacupIllustration />}
          title={t('allDone.title')}
          message={t('allDone.message')}
        />
      )}
    </>
  );
}

/** The route parameter `isAdding` focuses the input. */
export function TodosTab() {
  const { t } = useTranslation('todos');
  const navigation = useNavigation();
  const isAdding = useRoute().params?.isAdding;
  const inputRef = useRef(null);
  const { query, todos, isComplete } = useTodos();
  const groups = useTodoGroups(todos);
  const rows = useMemo(() => buildTodoRows(groups), [groups]);
  const writes = useTodoWrites();

  useEffect(() => {
    if (!isAdding) return undefined;
    // Leaving the previous screen dismisses the keyboard, so the focus waits for the transition.
    const timer = setTimeout(() => {
      inputRef.current.focus();
      navigation.setParams({ isAdding: undefined });
    }, motion.enterDurationMs);
    return () => clearTimeout(timer);
  }, [navigation, isAdding]);

  function renderRow({ id, type, ...row }) {
    return type === 'heading' ? (
      <TodoGroupHeading {...row} />
    ) : (
      <TodoRow {...row} writes={writes} />
    );
  }

  return (
    <>
      <TodoComposer inputRef={inputRef} />
      <RecordList
        query={query}
        records={rows}
        renderRecord={renderRow}
        getItemType={(row) => row.type}
        ItemSeparatorComponent={null}
        keyboardDismissMode="on-drag"
        header={rows.length > 0 && <TodoListHeader todos={todos} isComplete={isComplete} />}
        emptyView={
          <StateMessage
            illustration={<ChecklistIllustration />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </>
  );
}
