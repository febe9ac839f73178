import ListTodo from 'lucide-react-native/icons/list-todo';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconTile, ListRow } from '../../../components';

/** Offers a sentence such as "remind me to call the dentist" as a to-do. */
export function TodoOffer({ title, onAccept }) {
  const { t } = useTranslation('logging');
  return (
    <Card isList>
      <ListRow
        leading={<IconTile icon={ListTodo} />}
        overline={t('todoOffer.overline')}
        title={title}
        trailing={<Button size="small" label={t('todoOffer.accept')} onPress={onAccept} />}
      />
    </Card>
  );
}
