import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { TabHeader } from '@/components/TabHeader';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { describeLocationTime } from '@/domain/location/describeLocationTime';
import { attachLastPhrase } from '@/domain/text/lineBreaks';
import { MINUTE_MS } from '@/domain/time/units';
import { useAppStore } from '@/state/AppContext';
import { useClockSelector } from '@/state/hooks/useClock';

import { LocationSwitcherSheet } from './LocationSwitcherSheet';

/** Below this width the title takes the space of the search button. The switcher also leads to the search. */
const MIN_WIDTH_WITH_SEARCH = 360;
/** The number of characters that fit at the full title size and the default font scale. */
const MAX_FULL_SIZE_TITLE_LENGTH = 18;

export function LocationHeader(): ReactElement {
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const location = useAppStore('location', (state) => state.activeLocation);
  const positionStatus = useAppStore('location', (state) => state.positionStatus);
  const device = useAppStore('device', (state) => state);
  const caption = useClockSelector(MINUTE_MS, (nowMs) =>
    location ? describeLocationTime(location, positionStatus, device, nowMs) : 'Longlight',
  );
  const title = location?.name ?? 'No place yet';
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useMeasuredWidth(MIN_WIDTH_WITH_SEARCH);
  const isNarrow = width < MIN_WIDTH_WITH_SEARCH;

  return (
    <View onLayout={onLayout}>
      <TabHeader
        caption={attachLastPhrase(caption)}
        title={title}
        isCompact={isNarrow || title.length * fontScale > MAX_FULL_SIZE_TITLE_LENGTH}
        // A pin is named by its coordinates, which must not be truncated.
        titleLineCount={location?.source === 'pin' ? 2 : 1}
        titleAction={{
          accessibilityLabel: `${title}, ${caption}. Change location`,
          onPress: () => setIsSwitcherOpen(true),
        }}
      >
        {!isNarrow && (
          <IconButton
            icon="search-outline"
            label="Search a place"
            onPress={() => router.navigate('/place-search')}
          />
        )}
      </TabHeader>
      {isSwitcherOpen && <LocationSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </View>
  );
}
