import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { timezonesRetrieveQuerySearchMax } from '../../../api/generated/schemas';
import {
  AppText,
  Card,
  QueryStateView,
  ScreenLayout,
  SoloPrompt,
  StateMessage,
  TextField,
  useSnackbar,
} from '../../../components';
import { useDebouncedText } from '../../../forms';
import { formatTimezoneCity } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { getDeviceTimezone } from '../../accounts';
import { formatWallClockTime } from '../../notifications';
import { useSetCoupleTimezone, useTimezoneSearch } from '../api';
import { GlobeIllustration } from '../components/GlobeIllustration';
import { RadioRow } from '../components/RadioRow';

/** `choices` are `{ name, description }`. Selecting one saves it as the couple's zone. */
function TimezoneChoices({ choices, onSaved }) {
  const { t } = useTranslation('settings');
  const { couple } = useCurrentUser();
  const setTimezone = useSetCoupleTimezone();
  const selectedName = setTimezone.isPending ? setTimezone.variables : couple.timezone;
  return (
    <Card isList role="radiogroup" aria-label={t('timezone.title')}>
      {choices.map(({ name, description }) => (
        <RadioRow
          key={name}
          icon={Globe}
          title={formatTimezoneCity(name)}
          subtitle={description}
          isSelected={name === selectedName}
          onPress={() => setTimezone.mutate(name, { onSuccess: () => onSaved(name) })}
        />
      ))}
    </Card>
  );
}

function SuggestedTimezones({ onSaved }) {
  const { t } = useTranslation('settings');
  const { couple } = useCurrentUser();
  const deviceTimezone = getDeviceTimezone();
  const choices = [{ name: couple.timezone, description: t('timezone.current') }];
  if (deviceTimezone !== couple.timezone) {
    choices.push({ name: deviceTimezone, description: t('timezone.device') });
  }
  return <TimezoneChoices choices={choices} onSaved={onSaved} />;
}

function MatchingTimezones({ search, onSaved }) {
  const { t } = useTranslation('settings', { keyPrefix: 'timezone' });

  function buildChoice({ name, localTime }) {
    const time = formatWallClockTime(localTime);
    return { name, description: t('localTime', { region: name.split('/')[0], time }) };
  }

  return (
    <QueryStateView query={useTimezoneSearch(search)}>
      {({ results }) =>
        results.length > 0 ? (
          <TimezoneChoices choices={results.map(buildChoice)} onSaved={onSaved} />
        ) : (
          <StateMessage
            illustration={<GlobeIllustration />}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        )
      }
    </QueryStateView>
  );
}

export function TimezoneScreen({ navigation }) {
  const { t } = useTranslation('settings', { keyPrefix: 'timezone' });
  const { partner } = useCurrentUser();
  const showSnackbar = useSnackbar();
  const [text, setText] = useState('');
  const search = useDebouncedText(text.trim());

  function closeScreen(timezone) {
    navigation.goBack();
    showSnackbar({ message: t('saved', { city: formatTimezoneCity(timezone) }) });
  }

  if (!partner) {
    return (
      <ScreenLayout title={t('title')}>
        <SoloPrompt message={t('solo')} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout title={t('title')}>
      <AppText color="secondaryText">{t('message')}</AppText>
      <TextField
        label={t('search')}
        isLabelHidden
        placeholder={t('search')}
        icon={Search}
        value={text}
        onChange={setText}
        maxLength={timezonesRetrieveQuerySearchMax}
        autoCorrect={false}
        returnKeyType="search"
      />
      {search ? (
        <MatchingTimezones search={search} onSaved={closeScreen} />
      ) : (
        <SuggestedTimezones onSaved={closeScreen} />
      )}
    </ScreenLayout>
  );
}
