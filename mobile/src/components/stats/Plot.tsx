// Loaded on demand by Chart, which keeps the chart library out of the first load.
import { VictoryAxis, VictoryBar, VictoryChart, VictoryLine, VictoryScatter } from 'victory-native';

import { useColours } from '@/hooks/use-colours';

export interface PlotProps {
  /** A null value leaves a gap. */
  points: { label: string; value: number | null }[];
  shape: 'bars' | 'line' | 'dots';
  /** The top of the scale, where it is fixed. */
  max?: number;
}

const PADDING = { top: 10, bottom: 26, left: 38, right: 14 };
/** At the labels' size, in px. */
const LETTER_WIDTH = 6;
const LABEL_GAP = 12;

export default function Plot({
  points,
  shape,
  max,
  width,
  height,
}: PlotProps & { width: number; height: number }) {
  const colours = useColours();
  const data = points.map(({ value }, x) => ({ x, y: value }));
  const slot = (width - PADDING.left - PADDING.right) / points.length;
  const labelWidth = LETTER_WIDTH * Math.max(...points.map(({ label }) => label.length)) + LABEL_GAP;
  const every = Math.ceil(labelWidth / slot);
  const ticks = data.map(({ x }) => x).filter((x) => x % every === 0);
  const top = max ?? Math.max(2, 2 * Math.ceil(Math.max(...points.map(({ value }) => value ?? 0)) / 2));
  const tickLabels = { fill: colours.caption, fontSize: 11, fontFamily: 'sans-serif', padding: 6 };

  return (
    <VictoryChart
      width={width}
      height={height}
      padding={PADDING}
      domain={{ x: [-0.5, points.length - 0.5], y: [0, top] }}
    >
      <VictoryAxis
        tickValues={ticks}
        tickFormat={(x: number) => points[x]?.label ?? ''}
        crossAxis={false}
        style={{ axis: { stroke: colours.outline }, tickLabels }}
      />
      <VictoryAxis
        dependentAxis
        axisValue={-0.5}
        crossAxis={false}
        tickValues={[0, top / 2, top]}
        style={{ axis: { stroke: 'none' }, grid: { stroke: colours.rule }, tickLabels }}
      />
      {shape === 'bars' ? (
        <VictoryBar data={data} barWidth={0.6 * slot} style={{ data: { fill: colours.link } }} />
      ) : (
        <VictoryLine data={data} style={{ data: { stroke: colours.link, strokeWidth: 2 } }} />
      )}
      {shape === 'dots' && (
        <VictoryScatter
          data={data.filter(({ y }) => y !== null)}
          size={4}
          style={{ data: { fill: colours.link } }}
        />
      )}
    </VictoryChart>
  );
}
