import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { Range } from '@/lib/analysis/vary';
import { requiredContext } from './required-context';

export const TOOLS = ['read', 'vary', 'compare', 'view'] as const;
export type Tool = (typeof TOOLS)[number];

/** What the tools keep while their panels are closed. The graph and the phase plane share it. */
interface ToolState {
  open: Tool | null;
  /** Compare has put error against h in the plot's place. */
  showsConvergence: boolean;
  /** The quantity whose field in Read was last used. */
  quantity: number | null;
  /** Each slider's range, once it has been used or edited. */
  ranges: ReadonlyMap<string, Range>;
}

interface Tools extends ToolState {
  change: (changes: Partial<ToolState>) => void;
}

const [ToolsContext, useTools] = requiredContext<Tools>('Tools');
export { useTools };

export function ToolsProvider({ children }: PropsWithChildren): ReactNode {
  const [state, setState] = useState<ToolState>({
    open: null,
    showsConvergence: false,
    quantity: null,
    ranges: new Map(),
  });
  const tools = useMemo(
    (): Tools => ({ ...state, change: (changes) => setState((old) => ({ ...old, ...changes })) }),
    [state],
  );
  return <ToolsContext value={tools}>{children}</ToolsContext>;
}
