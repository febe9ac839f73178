import { Button, QueryStateView, ScrollContent } from '../../../components';
import { useCurrentUser } from '../../../session';
import { useMarkSeen } from '../../unreadItems';
import { useMoments } from '../api';
import { FailedMoments } from '../components/FailedMoments';
import { FilledJar } from '../components/FilledJar';
import { EmptyJar, SoloJar, useAddMomentAction } from '../components/JarStates';
import { LatestMoment } from '../components/LatestMoment';

function CoupleJar({ query, moments, momentCount }) {
  const addMomentAction = useAddMomentAction();
  const isUnavailable = !query.data && (query.isPaused || query.isError);
  return (
    <>
      <QueryStateView query={query}>
        {(data) =>
          moments.length === 0 ? (
            <EmptyJar />
          ) : (
            <FilledJar momentCount={momentCount} storedMoments={data.moments} moments={moments} />
          )
        }
      </QueryStateView>
      {isUnavailable && <Button {...addMomentAction} />}
      {moments.length > 0 && <LatestMoment moment={moments[0]} />}
    </>
  );
}

export function MomentsTab() {
  const { partner } = useCurrentUser();
  const { failedMoments, ...jar } = useMoments();
  useMarkSeen({ kinds: jar.query.data ? ['moment'] : [] });
  return (
    <ScrollContent>
      <FailedMoments moments={failedMoments} />
      {partner ? <CoupleJar {...jar} /> : <SoloJar />}
    </ScrollContent>
  );
}
