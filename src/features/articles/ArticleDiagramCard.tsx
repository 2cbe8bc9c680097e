import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { YearLightChart } from '@/components/charts/YearLightChart';
import { Text } from '@/components/Text';
import { type Article, getExampleIsoDate } from '@/content/articles';
import { getYear } from '@/domain/light-calendar/calendarDates';
import { attachLastWord, attachUnits } from '@/domain/text/lineBreaks';
import { formatDate } from '@/domain/time/formatDate';
import { useStores } from '@/state/AppContext';
import { useTodayIsoDate } from '@/state/hooks/useClock';
import { useClockFormat } from '@/state/hooks/usePreferences';

import { DayDiagram } from './DayDiagram';

export function ArticleDiagramCard({ article }: { article: Article }): ReactElement {
  const {
    diagram,
    example: { location },
  } = article;
  const stores = useStores();
  const { uses24HourClock } = useClockFormat(location.timeZone);
  const isoDate = getExampleIsoDate(article, useTodayIsoDate(location.timeZone));
  const dayMonth = attachUnits(formatDate(isoDate, 'dayMonth'));

  function openExample(): void {
    stores.location.getState().selectPlace(location);
    stores.selection.getState().selectDate(isoDate);
    router.dismissTo('/golden-hour');
  }

  return (
    <Card
      title={`${location.name} · ${diagram.kind === 'year' ? 'a year of light' : `sun altitude on ${dayMonth}`}`}
    >
      {diagram.kind === 'year' ? (
        <YearLightChart location={location} year={getYear(isoDate)} uses24HourClock={uses24HourClock} />
      ) : (
        <DayDiagram location={location} isoDate={isoDate} />
      )}
      <Text variant="caption">{diagram.caption}</Text>
      <Button
        label={attachLastWord(`See ${dayMonth} in Golden Hour`)}
        variant="tonal"
        onPress={openExample}
      />
    </Card>
  );
}
