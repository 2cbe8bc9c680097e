import { TROMSO } from '../../../../dev/sample-data/locations';
import { DEMO_SPOTS } from '../../../../dev/sample-data/sampleSpots';
import { filterSpots, limitSpots, sortSpots } from '../spotLists';

const [GRACA, CABO_DA_ROCA, REINE] = DEMO_SPOTS;

describe('filterSpots', () => {
  it('matches the note as well as the name', () => {
    expect(filterSpots(DEMO_SPOTS, 'tripod roca')).toEqual([CABO_DA_ROCA]);
  });
});

describe('sortSpots', () => {
  it('puts the spot nearest to the origin first', () => {
    expect(sortSpots(DEMO_SPOTS, 'nearest', TROMSO)[0]).toBe(REINE);
  });

  it('sorts names without regard to letter case or diacritics', () => {
    const spots = ['Zermatt', 'Évora', 'faro'].map((name) => ({ ...GRACA, name }));

    expect(sortSpots(spots, 'name', null).map((spot) => spot.name)).toEqual(['Évora', 'faro', 'Zermatt']);
  });
});

describe('limitSpots', () => {
  it('keeps the order when the selected spot is within the limit', () => {
    expect(limitSpots(DEMO_SPOTS, 2, CABO_DA_ROCA.id)).toEqual([GRACA, CABO_DA_ROCA]);
  });

  it('moves a selected spot from beyond the limit to the start', () => {
    expect(limitSpots(DEMO_SPOTS, 2, REINE.id)).toEqual([REINE, GRACA]);
  });
});
