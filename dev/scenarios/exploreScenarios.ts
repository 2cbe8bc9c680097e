import { ARTICLES } from '@/content/articles';

import { createSampleSpots } from '../sample-data/sampleSpots';
import type { Scenario } from './Scenario';
import { seedArticleReads } from './seedProgress';
import { seedSpots } from './seedStorage';

export const EXPLORE_SCENARIOS = {
  'near-unlock': {
    description: 'One spot short of Scout and one article short of Polar Scholar',
    async prepareStandIns(standIns) {
      await seedSpots(standIns, createSampleSpots(4));
      await seedArticleReads(standIns, ARTICLES.length - 1);
    },
  },
} satisfies Record<string, Scenario>;
