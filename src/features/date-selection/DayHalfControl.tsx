import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';
import { DAY_HALF_LABELS, DAY_HALVES } from '@/domain/light-times/dayHalves';
import type { DayHalf } from '@/domain/solar';
import { useAppStore } from '@/state/AppContext';

const OPTIONS = DAY_HALVES.map((half) => ({ value: half, label: DAY_HALF_LABELS[half] }));

export function DayHalfControl({ half }: { half: DayHalf }): ReactElement {
  const selectDayHalf = useAppStore('selection', (state) => state.selectDayHalf);
  return <SegmentedControl label="Half of the day" options={OPTIONS} value={half} onChange={selectDayHalf} />;
}
