import { useEntryThanks } from '../useEntryThanks';
import { HeartButton } from './HeartButton';

/** Sends a thank-you for the partner's `entry`. Once sent, the heart is filled and opens it. */
export function ThankEntryButton({ entry }) {
  const getHeartProps = useEntryThanks(entry.weekKey);
  return <HeartButton {...getHeartProps(entry)} />;
}
