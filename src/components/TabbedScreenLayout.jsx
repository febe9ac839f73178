import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';
import { Chip } from './Chip';
import { ScreenLayout } from './ScreenLayout';
import { HorizontalScroll } from './ScrollContent';
import { UnreadDot } from './UnreadDot';

function TabStrip({ tabs, selectedKey, onSelect }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const scrollView = useRef(null);
  const centersByKey = useRef({});

  function scrollToSelectedTab() {
    const center = centersByKey.current[selectedKey] ?? 0;
    scrollView.current?.scrollTo({ x: Math.max(0, center - width / 2) });
  }

  function storeTabCenter(key, layout) {
    centersByKey.current[key] = spacing.gutter + layout.x + layout.width / 2;
    if (key === selectedKey) scrollToSelectedTab();
  }

  useEffect(scrollToSelectedTab, [selectedKey, width]);

  return (
    <HorizontalScroll ref={scrollView} style={styles.strip}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ key, label, hasUnread }) => (
          <Chip
            key={key}
            role="tab"
            aria-selected={key === selectedKey}
            aria-label={hasUnread ? t('states.unread', { label }) : label}
            label={label}
            isSelected={key === selectedKey}
            trailing={hasUnread && <UnreadDot />}
            onLayout={(event) => storeTabCenter(key, event.nativeEvent.layout)}
            onPress={() => onSelect(key)}
            style={styles.tab}
          />
        ))}
      </View>
    </HorizontalScroll>
  );
}

/**
 * Shows the component that the route's `tab` parameter selects. Without that parameter the tab
 * shown last is restored. `unreadTabs` is a set of tab keys.
 */
export function TabbedScreenLayout({ componentsByTab, unreadTabs, ...layoutProps }) {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const requestedKey = useRoute().params?.tab;
  const keys = Object.keys(componentsByTab);
  const [selectedKey, setSelectedKey] = useState(keys[0]);
  if (requestedKey !== selectedKey && keys.includes(requestedKey)) setSelectedKey(requestedKey);

  // The drawer marks the current tab by this parameter.
  useEffect(() => {
    if (requestedKey !== selectedKey) navigation.setParams({ tab: selectedKey });
  }, [navigation, requestedKey, selectedKey]);

  const TabContent = componentsByTab[selectedKey];
  return (
    <ScreenLayout isScrollable={false} {...layoutProps}>
      <TabStrip
        tabs={keys.map((key) => ({
          key,
          label: t(`destinations.${key}`),
          hasUnread: unreadTabs.has(key),
        }))}
        selectedKey={selectedKey}
        onSelect={(tab) => navigation.setParams({ tab })}
      />
      <TabContent />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: 0, marginBottom: spacing.sm },
  tabs: { flexDirection: 'row', gap: 6 },
  tab: { paddingHorizontal: spacing.md },
});
