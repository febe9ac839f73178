import { useClockValue } from '../../calendar';
import { useCurrentUser } from '../../session';
import { formatFeelingHeadline } from './wording';

export function useFeelingHeadline(feeling) {
  const user = useCurrentUser();
  return useClockValue((time) => formatFeelingHeadline(feeling, user, time));
}
