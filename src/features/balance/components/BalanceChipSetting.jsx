import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { IconTile, SwitchRow } from '../../../components';
import { useCurrentUser, useUpdateCurrentUser } from '../../../session';

export function BalanceChipSetting() {
  const { t } = useTranslation('balance');
  const user = useCurrentUser();
  const { mutate: updateUser, isPending, variables } = useUpdateCurrentUser();
  const { balanceChipStyle } = isPending ? variables : user;
  return (
    <SwitchRow
      leading={<IconTile icon={MessageSquareText} />}
      title={t('setting.title')}
      subtitle={t('setting.subtitle')}
      value={balanceChipStyle === 'words'}
      onChange={(isOn) => updateUser({ balanceChipStyle: isOn ? 'words' : 'percentages' })}
    />
  );
}
