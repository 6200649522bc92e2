import { memo, type ReactNode } from 'react';
import type { Mark } from '@/lib/plot/scenes/scene';
import { Captions } from './captions';
import { CursorMark, Rule } from './cursor';
import { EndMark } from './end-mark';
import { EquilibriumCallout, EquilibriumMark } from './equilibrium';
import { ExitMark } from './exit-mark';
import { HomeNote, OffWord } from './notes';
import { Readout } from './readout';
import { StopWord } from './stop-word';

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
      return <EndMark key={mark.kind} {...mark} />;
    case 'equilibrium':
      // Each frame finds its own list, and a view that changed places would be seen to jump.
      return <EquilibriumMark key={mark.id} {...mark} />;
    case 'card':
      return <EquilibriumCallout key={key} {...mark} />;
    case 'readout':
      return <Readout key={mark.kind} {...mark} />;
    case 'captions':
      return <Captions key={mark.kind} {...mark} />;
  }
}

export const Marks = memo(function Marks({ marks }: { marks: Mark[] }): ReactNode {
  return marks.map((mark, k) => viewOf(mark, `${mark.kind} ${k}`));
});
