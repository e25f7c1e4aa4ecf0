// The library calls these components as plain functions, which the React Compiler's hooks would break.
'use no memo';

import type { WidgetFigures } from '@vocab/core/widget-snapshot';
import { counted, figure } from '@vocab/core/wording';
import {
  FlexWidget,
  TextWidget,
  type HexColor,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import palette from '@/styles/palette.json';

type Colours = Record<keyof typeof palette.light, HexColor>;

const INVITATION = 'Import a list to see your progress here.';

interface TallyProps {
  value: number;
  caption: string;
  size: number;
  colour: HexColor;
  colours: Colours;
}

function Tally({ value, caption, size, colour, colours }: TallyProps) {
  return (
    <FlexWidget>
      <TextWidget
        text={figure(value)}
        maxLines={1}
        style={{ fontSize: size, fontWeight: 'bold', color: colour }}
      />
      <TextWidget text={caption} maxLines={1} style={{ fontSize: 11, color: colours.caption }} />
    </FlexWidget>
  );
}

function Figures({
  figures: { due, streak, mastered },
  colours,
}: {
  figures: WidgetFigures;
  colours: Colours;
}) {
  const { link, heading } = colours;
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent', justifyContent: 'space-between' }}>
      <Tally value={due} caption="Due now" size={30} colour={due > 0 ? link : heading} colours={colours} />
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' }}>
        <Tally value={streak} caption="Day streak" size={16} colour={heading} colours={colours} />
        <Tally value={mastered} caption="Mastered" size={16} colour={heading} colours={colours} />
      </FlexWidget>
    </FlexWidget>
  );
}

// Android shows the widget as a picture, so a screen reader has only this.
function spoken({ due, streak, mastered }: WidgetFigures): string {
  return `${counted(due, 'word')} due, ${figure(streak)}-day streak, ${figure(mastered)} mastered`;
}

function themed(figures: WidgetFigures | undefined, scheme: keyof typeof palette) {
  const colours = palette[scheme] as Colours;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={figures ? spoken(figures) : INVITATION}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: 12,
        borderRadius: 16,
        backgroundColor: colours.card,
      }}
    >
      {figures ? (
        <Figures figures={figures} colours={colours} />
      ) : (
        <TextWidget text={INVITATION} style={{ fontSize: 14, color: colours.heading }} />
      )}
    </FlexWidget>
  );
}

export function progressWidget(figures: WidgetFigures | undefined): WidgetRepresentation {
  return { light: themed(figures, 'light'), dark: themed(figures, 'dark') };
}
