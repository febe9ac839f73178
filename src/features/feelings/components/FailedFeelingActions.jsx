import { useNavigation } from '@react-navigation/native';
import { FailedSyncActions } from '../../../components';
import { useCurrentUser } from '../../../session';
import { useFeelingWrites } from '../useFeelingWrites';

/** Edit and Discard for a `feeling` that the server rejected. One of an ended couple has no Edit. */
export function FailedFeelingActions({ feeling }) {
  const navigation = useNavigation();
  const { coupleId } = useCurrentUser();
  const { revertToDraft, discardChanges } = useFeelingWrites();

  function editFeeling() {
    revertToDraft(feeling);
    navigation.navigate('ExpressFeeling');
  }

  return (
    <FailedSyncActions
      record={feeling}
      onEdit={feeling.coupleId === coupleId && editFeeling}
      onDiscard={() => discardChanges(feeling)}
    />
  );
}
