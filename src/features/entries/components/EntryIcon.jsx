import { IconTile } from '../../../components';
import { AREA_ICON_NAMES, TASK_ICONS } from '../taskIcons';

/** A task's icon on its tag's color. Without `icon`, the area's icon is shown. */
export function EntryIcon({ entry: { icon, area, tag }, size }) {
  return <IconTile icon={TASK_ICONS[icon ?? AREA_ICON_NAMES[area]]} tone={tag} size={size} />;
}
