import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDayOfInstant } from '../../../calendar';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  ConfirmSheet,
  EnterTransition,
  useSnackbar,
} from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { radii, spacing, useAppTheme } from '../../../theme';
import { useCreateInvite } from '../api';

function CodeTiles({ code }) {
  const { t } = useTranslation('couples');
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  const characters = [...code];
  return (
    <EnterTransition
      accessible
      role="img"
      aria-label={t('invite.codeLabel', { characters: characters.join(' ') })}
      style={styles.tiles}
    >
      {characters.map((character, index) => (
        <View key={index} style={[styles.tile, { backgroundColor }]}>
          <AppText variant="headline" allowFontScaling={false}>
            {character}
          </AppText>
        </View>
      ))}
    </EnterTransition>
  );
}

export function InviteCard({ invite: { inviteCode, inviteUrl, inviteExpiresAt } }) {
  const { t } = useTranslation('couples', { keyPrefix: 'invite' });
  const day = useDayOfInstant(inviteExpiresAt);
  const { sharing, haptics } = useDeviceAdapters();
  const showSnackbar = useSnackbar();
  const createInvite = useCreateInvite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  async function copyText(text, message) {
    await sharing.copyText(text);
    haptics.playSelection();
    showSnackbar({ message });
  }

  return (
    <Card>
      <CodeTiles key={inviteCode} code={inviteCode} />
      <AppText selectable variant="detail" color="secondaryText" align="center">
        {inviteUrl}
      </AppText>
      <ButtonRow>
        <Button
          variant="tonal"
          size="medium"
          icon={Copy}
          label={t('copyCode')}
          onPress={() => copyText(inviteCode, t('codeCopied'))}
        />
        <Button
          variant="tonal"
          size="medium"
          icon={Link}
          label={t('copyLink')}
          onPress={() => copyText(inviteUrl, t('linkCopied'))}
        />
      </ButtonRow>
      <View style={styles.expiryRow}>
        <AppText variant="caption" color="secondaryText" style={styles.expiry}>
          {t('expiry', { day })}
        </AppText>
        <Button
          variant="text"
          size="small"
          icon={RefreshCw}
          label={t('regenerate')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('regenerateTitle')}
        message={t('regenerateMessage')}
        confirmLabel={t('renew')}
        isDestructive={false}
        isLoading={createInvite.isPending}
        onConfirm={() => createInvite.mutate(undefined, { onSettled: closeSheet })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 6 },
  tile: { flex: 1, alignItems: 'center', paddingVertical: spacing.md, borderRadius: radii.tile },
  expiryRow: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.xs },
  expiry: { flex: 1, paddingLeft: spacing.xs },
});
