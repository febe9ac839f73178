import { Card } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A sheet of `items` (`{ icon, tone, title, subtitle, onPress }`) that closes on selection. */
export function MenuSheet({ items, ...sheetProps }) {
  function selectItem(item) {
    sheetProps.onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <Card isList>
        {items.map((item) => (
          <ListRow
            key={item.title}
            leading={<IconTile icon={item.icon} tone={item.tone} />}
            title={item.title}
            titleColor={item.tone === 'error' ? 'error' : 'text'}
            subtitle={item.subtitle}
            onPress={() => selectItem(item)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
