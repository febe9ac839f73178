import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  CardSegment,
  FailedSyncActions,
  ScalePressable,
  SwipeableRow,
} from '../../../components';
import { spacing } from '../../../theme';
import { TodoCheckbox } from './TodoCheckbox';
import { TodoDetails } from './TodoDetails';

/** One segment of a group's card. `writes` comes from `useTodoWrites`. */
export function TodoRow({ todo, isFirst, isLast, writes }) {
  const navigation = useNavigation();
  const openTodo = () => navigation.navigate('Todo', { todoId: todo.id });
  const toggleTodo = () => (todo.done ? writes.reopenTodo(todo) : writes.completeTodo(todo));

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.segment}>
      <SwipeableRow
        leftAction={{ icon: todo.done ? Undo2 : Check, tone: 'care', onPress: toggleTodo }}
        rightAction={{ icon: Trash, tone: 'error', onPress: () => writes.deleteTodo(todo) }}
      >
        <View style={styles.row}>
          <TodoCheckbox key={todo.id} todo={todo} onToggle={toggleTodo} />
          <ScalePressable onPress={openTodo} style={styles.texts}>
            <AppText
              variant={todo.done ? 'body' : 'bodyStrong'}
              color={todo.done ? 'secondaryText' : 'text'}
              style={todo.done && styles.doneTitle}
            >
              {todo.title}
            </AppText>
            <TodoDetails todo={todo} />
          </ScalePressable>
        </View>
      </SwipeableRow>
      <View style={styles.failure}>
        <FailedSyncActions
          record={todo}
          onEdit={openTodo}
          onDiscard={() => writes.discardChanges(todo)}
        />
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden', borderBottomWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 6, paddingRight: spacing.lg },
  texts: { flex: 1, justifyContent: 'center', minHeight: 56, paddingVertical: 10 },
  doneTitle: { textDecorationLine: 'line-through' },
  failure: { paddingHorizontal: spacing.lg },
});
