import { lazy, Suspense, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Skeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';

import type { PlotProps } from './Plot';

function Unavailable() {
  return <Txt kind="small">Charts could not be loaded. Reconnect, then reload the page.</Txt>;
}

const Plot = lazy(() => import('./Plot').catch(() => ({ default: Unavailable })));
const HEIGHT = 150;

export function Chart({ title, empty, ...plot }: PlotProps & { title: string; empty: string }) {
  const [measuredWidth, setWidth] = useState(0);
  // Deferred, so that the wait for Plot's code shows no fallback, which React would keep for 300 ms.
  const width = useDeferredValue(measuredWidth);
  const measured = plot.points.filter(({ value }) => value !== null);
  const hasData = plot.shape === 'bars' ? measured.some(({ value }) => value) : measured.length > 0;
  return (
    <Panel>
      <Txt kind="button">{title}</Txt>
      {hasData ? (
        <View
          accessible
          role="img"
          aria-label={`${title}. ${measured.map(({ label, value }) => `${label}: ${value}`).join(', ')}`}
          style={{ height: HEIGHT }}
          onLayout={({ nativeEvent }) => setWidth((before) => nativeEvent.layout.width || before)}
        >
          <View aria-hidden className="pointer-events-none">
            <Suspense>{width > 0 ? <Plot {...plot} width={width} height={HEIGHT} /> : <Skeleton />}</Suspense>
          </View>
        </View>
      ) : (
        <Txt kind="small">{empty}</Txt>
      )}
    </Panel>
  );
}
