import type { Period } from '@vocab/core/trends';
import { shortDate, weekday } from '@vocab/core/wording';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { TabHeader } from '@/components/ui/Header';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Tile, Tiles } from '@/components/ui/Tiles';
import { useIsPro } from '@/hooks/use-plan';
import { useStored } from '@/hooks/use-stored';
import { useDay } from '@/hooks/use-today';
import { loadTrend } from '@/services/stats';

import { Chart } from './Chart';

const PERIODS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
] as const;

const NO_ANSWERS = 'Answer some cards and they show here.';

function Trends({
  period,
  trend: { points, overall },
}: {
  period: Period;
  trend: Awaited<ReturnType<typeof loadTrend>>;
}) {
  const labelOf = period === 'daily' ? weekday : shortDate;
  const series = (field: 'reviews' | 'accuracy' | 'pronunciation') =>
    points.map((point) => ({ label: labelOf(point.start), value: point[field] }));
  const span = period === 'daily' ? 'in 7 days' : 'in 7 weeks';
  return (
    <>
      <Tiles>
        <Tile testID="review-total" value={overall.reviews} caption={`Reviews ${span}`} />
        <Tile value={overall.introduced} caption={`New words ${span}`} />
      </Tiles>
      <Tiles>
        <Tile value={overall.accuracy} unit="%" caption="Accuracy" tone="link" />
        <Tile
          testID="pronunciation-average"
          value={overall.pronunciation}
          caption="Pronunciation"
          tone="link"
        />
      </Tiles>
      <Chart title="Reviews" shape="bars" points={series('reviews')} empty={NO_ANSWERS} />
      <Chart title="Accuracy (%)" shape="dots" max={100} points={series('accuracy')} empty={NO_ANSWERS} />
      <Chart
        title="Average pronunciation score"
        shape="dots"
        max={100}
        points={series('pronunciation')}
        empty="Open a word and choose Practise pronunciation. Your scores show here."
      />
    </>
  );
}

export function StatsScreen() {
  const [period, setPeriod] = useState<Period>('daily');
  const day = useDay();
  const query = useStored(['trend', period, day], () => loadTrend(period, day));
  const pro = useIsPro();
  return (
    <Screen header={<TabHeader title="Stats" />}>
      <Choices look="tabs" name="Period" options={PERIODS} value={period} onChange={setPeriod} />
      <Loaded query={query}>{(trend) => <Trends period={period} trend={trend} />}</Loaded>
      <Button
        kind="secondary"
        label="Detailed report"
        detail={pro ? undefined : 'with Pro'}
        onPress={() => router.push('/report')}
      />
    </Screen>
  );
}
