import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TabHeader } from '@/components/TabHeader';
import { useAppStore } from '@/state/AppContext';

import { AchievementsCard } from '../achievements/AchievementsCard';
import { ArticleListCard } from '../articles/ArticleListCard';
import { FamousLocationCarousel } from '../famous-locations/FamousLocationCarousel';
import { PickOfTheDay } from '../inspiration/PickOfTheDay';
import { RestLightCard } from '../rest-light/RestLightCard';
import { RestLightPlacePrompt } from '../rest-light/RestLightPlacePrompt';
import { ExploreSection } from './ExploreSection';

export function ExploreScreen(): ReactElement {
  const location = useAppStore('location', (state) => state.activeLocation);
  return (
    <Screen>
      <TabHeader caption="Places, ideas and science" title="Explore" />
      <ScreenScrollView>
        {location ? <RestLightCard location={location} /> : <RestLightPlacePrompt title="Rest Light" />}
        <ExploreSection title="Famous sunsets" listRoute="/famous-locations">
          <FamousLocationCarousel />
        </ExploreSection>
        <ExploreSection title="Inspiration" listRoute="/inspiration">
          <PickOfTheDay />
        </ExploreSection>
        <ExploreSection title="Polar day and night">
          <ArticleListCard />
        </ExploreSection>
        <ExploreSection title="Achievements">
          <AchievementsCard />
        </ExploreSection>
      </ScreenScrollView>
    </Screen>
  );
}
