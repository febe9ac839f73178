import { OfflineNotice, ScreenLayout } from '../../../components';
import { useCurrentUser } from '../../../session';
import { BalanceChip } from '../../balance';
import { PendingRecordings, QuickLog } from '../../logging';
import { ConnectionButtons } from '../components/ConnectionButtons';
import { CoupleAvatars } from '../components/CoupleAvatars';
import { Greeting } from '../components/Greeting';
import { InviteCard } from '../components/InviteCard';
import { TodayCard } from '../components/TodayCard';
import { UnreadSection } from '../components/UnreadSection';
import { UnsyncedEntries } from '../components/UnsyncedEntries';

export function HomeScreen() {
  const { partner } = useCurrentUser();
  return (
    <ScreenLayout title={<Greeting />} action={<CoupleAvatars />} hasGlow>
      <BalanceChip />
      <QuickLog />
      <OfflineNotice />
      <PendingRecordings />
      <UnsyncedEntries />
      <UnreadSection />
      {partner && <ConnectionButtons />}
      <TodayCard />
      {!partner && <InviteCard />}
    </ScreenLayout>
  );
}
