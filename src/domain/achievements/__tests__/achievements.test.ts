import times from 'lodash/times';

import { listAchievementStates, listNewUnlocks } from '../achievements';

const NOW_MS = Date.parse('2027-10-12T18:00:00Z');
const ARTICLE_IDS = ['a', 'b', 'c', 'd', 'e'];
const EMPTY_INPUTS = {
  photos: [],
  spotCount: 0,
  sunsetScores: [],
  articleIds: ARTICLE_IDS,
  articleReads: [],
};

function createPhoto(kind = 'other') {
  return { kind, takenAtMs: NOW_MS, utcOffsetMinutes: 60, latitude: 38.72, longitude: -9.13 };
}

function createPhotos(photoCount) {
  return times(photoCount, () => createPhoto());
}

function createScore(score) {
  return { isoDate: '2027-10-12', latitude: 38.72, longitude: -9.13, score };
}

function createReads(articleIds) {
  return articleIds.map((id) => ({ id, readAtMs: NOW_MS }));
}

describe.each([
  {
    id: 'first-light',
    belowThreshold: { photos: [createPhoto('sunset'), createPhoto('other')] },
    atThreshold: { photos: [createPhoto('sunrise')] },
  },
  {
    id: 'first-dusk',
    belowThreshold: { photos: [createPhoto('sunrise'), createPhoto('other')] },
    atThreshold: { photos: [createPhoto('sunset')] },
  },
  { id: 'collector', belowThreshold: { photos: createPhotos(9) }, atThreshold: { photos: createPhotos(10) } },
  { id: 'scout', belowThreshold: { spotCount: 4 }, atThreshold: { spotCount: 5 } },
  {
    id: 'vivid-chaser',
    belowThreshold: { photos: [createPhoto()], sunsetScores: [createScore(79)] },
    atThreshold: { photos: [createPhoto()], sunsetScores: [createScore(80)] },
  },
  {
    id: 'polar-scholar',
    belowThreshold: { articleReads: createReads(ARTICLE_IDS.slice(1)) },
    atThreshold: { articleReads: createReads(ARTICLE_IDS) },
  },
])('$id', ({ id, belowThreshold, atThreshold }) => {
  it('stays locked just below its threshold', () => {
    const unlocks = listNewUnlocks({ ...EMPTY_INPUTS, ...belowThreshold }, [], NOW_MS);

    expect(unlocks.map((unlock) => unlock.id)).not.toContain(id);
  });

  it('unlocks at its threshold', () => {
    const unlocks = listNewUnlocks({ ...EMPTY_INPUTS, ...atThreshold }, [], NOW_MS);

    expect(unlocks).toEqual([{ id, unlockedAtMs: NOW_MS }]);
  });
});

describe('listNewUnlocks', () => {
  it('omits an achievement that is already unlocked', () => {
    expect(
      listNewUnlocks({ ...EMPTY_INPUTS, spotCount: 5 }, [{ id: 'scout', unlockedAtMs: 1 }], NOW_MS),
    ).toEqual([]);
  });

  it('unlocks when a count passes its threshold in one step', () => {
    expect(listNewUnlocks({ ...EMPTY_INPUTS, spotCount: 500 }, [], NOW_MS)).toMatchObject([{ id: 'scout' }]);
  });

  it('ignores a read of an unknown article', () => {
    const articleReads = createReads(['a', 'b', 'c', 'd', 'unknown']);

    expect(listNewUnlocks({ ...EMPTY_INPUTS, articleReads }, [], NOW_MS)).toEqual([]);
  });
});

describe('listAchievementStates', () => {
  function getScoutState(spotCount, unlocks) {
    return listAchievementStates({ ...EMPTY_INPUTS, spotCount }, unlocks).find(
      ({ achievement }) => achievement.id === 'scout',
    );
  }

  it('reports the progress of a locked achievement', () => {
    expect(getScoutState(3, [])).toMatchObject({ status: 'locked', count: 3, targetCount: 5 });
  });

  it('keeps an unlock whose rule is no longer met', () => {
    expect(getScoutState(0, [{ id: 'scout', unlockedAtMs: NOW_MS }])).toMatchObject({
      status: 'unlocked',
      unlockedAtMs: NOW_MS,
    });
  });
});
