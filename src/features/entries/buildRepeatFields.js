/** The fields for logging `task` (an entry or a repeat suggestion) again, now. */
export function buildRepeatFields({
  title,
  minutes,
  area,
  tag,
  icon,
  isTitleHidden,
  isApproximate,
}) {
  return {
    title,
    isTitleHidden,
    source: 'text',
    ...(!isApproximate && { minutes, area, tag, icon }),
  };
}
