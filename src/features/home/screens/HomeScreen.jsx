import { OfflineNotice, ScreenLayout } from '../../../components';
import { BalanceChip } from '../../balance';
import { PendingRecordings, QuickLog } from '../../logging';
import { ConnectionButtons } from '../components/ConnectionButtons';
import { CoupleAvatars } from '../components/CoupleAvatars';
import { Greeting } from '../components/Greeting';
import { TodayCard } from '../components/TodayCard';
import { UnreadSection } from '../components/UnreadSection';
import { UnsyncedEntries } from '../components/UnsyncedEntries';

export function HomeScreen() {
  return (
    <ScreenLayout title={<Greeting />} action={<CoupleAvatars />} hasGlow>
      <BalanceChip />
      <QuickLog />
      <OfflineNotice />
      <PendingRecordings />
      <UnsyncedEntries />
      <UnreadSection />
      <ConnectionButtons />
      <TodayCard />
    </ScreenLayout>
  );
}
