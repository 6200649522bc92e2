import { memo, type ReactNode } from 'react';
import type { Mark } from '@/lib/plot/scenes/scene';
import { Text } from '../../ui/text';
import { Callout } from './callout';
import { CursorMark, Rule } from './cursor';
import { EndMark } from './end-mark';
import { EquilibriumCallout, EquilibriumMark } from './equilibrium';
import { ExitMark } from './exit-mark';
import { HomeNote, OffWord } from './notes';
import { Readout } from './readout';
import { StopWord } from './stop-word';

const NOWHERE = { x: NaN, y: NaN };
const KEY_DIGITS = 10;

function viewOf(mark: Mark, key: string): ReactNode {
  switch (mark.kind) {
    case 'cursor':
      return <CursorMark key={key} {...mark} />;
    case 'rule':
      return <Rule key={key} {...mark} />;
    case 'stop':
      return <StopWord key={key} {...mark} />;
    case 'off':
      return <OffWord key={key} {...mark} />;
    case 'homeNote':
      return <HomeNote key={key} {...mark} />;
    case 'exit':
    case 'beyond':
      return <ExitMark key={key} {...mark} />;
    case 'start':
    case 'end':
      return <EndMark key={key} {...mark} />;
    case 'equilibrium':
      // Each frame finds its own list, and a view that changed places would be seen to jump.
      return (
        <EquilibriumMark
          key={`${mark.at.x.toPrecision(KEY_DIGITS)} ${mark.at.y.toPrecision(KEY_DIGITS)}`}
          {...mark}
        />
      );
    case 'card':
      return <EquilibriumCallout key={key} {...mark} />;
    case 'readout':
      return <Readout key={mark.kind} {...mark} />;
    case 'notice':
      return (
        <Callout key={key} testID="too-many" about={NOWHERE} spoken={mark.text}>
          <Text variant="note">{mark.text}</Text>
        </Callout>
      );
  }
}

export const Marks = memo(function Marks({ marks }: { marks: Mark[] }): ReactNode {
  return marks.map((mark, k) => viewOf(mark, `${mark.kind} ${k}`));
});
