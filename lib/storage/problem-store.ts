import { is } from 'valibot';
import { inputOf } from '../problem/draft';
import { outlineOf } from '../problem/outline';
import { filledLines } from '../problem/lines';
import type { Problem, ProblemInput } from '../problem/input';
import { problemSchema } from './schemas';
import { StoredValue, type Storage } from './stored-value';

const isProblem = (entry: unknown): entry is Problem => is(problemSchema, entry);

const problemIn = (entries: unknown[], id: string): Problem | undefined =>
  entries.find((entry): entry is Problem => (entry as Problem | null)?.id === id && isProblem(entry));

function problemOf(id: string, title: string, input: ProblemInput, old?: Problem): Problem {
  const equations = filledLines(input.equations).map(({ text }) => text);
  const updatedAt = new Date().toISOString();
  const fields = {
    id,
    title,
    ...inputOf(input),
    equations,
    variables: outlineOf(equations).variables,
    updatedAt,
  };
  return { createdAt: updatedAt, ...old, ...fields };
}

/** Newest first. An entry that cannot be shown, or repeats an id, stays in storage untouched. */
function listed(entries: unknown[] | null): Problem[] {
  const ids = new Set<string>();
  return (entries ?? [])
    .filter(isProblem)
    .filter(({ id }) => !ids.has(id) && ids.add(id))
    .map((problem) => ({ problem, time: Date.parse(problem.updatedAt) }))
    .sort((a, b) => b.time - a.time)
    .map(({ problem }) => problem);
}

/** The saved problems. Each change resolves to the new list, or rejects and changes nothing. */
export class ProblemStore {
  private readonly value: StoredValue<unknown[]>;

  constructor(storage: Storage) {
    this.value = new StoredValue(storage, 'problems', Array.isArray);
  }

  async list(): Promise<Problem[]> {
    return listed(await this.value.read());
  }

  /** Updates the problem with this id, or creates it. */
  save(id: string, title: string, input: ProblemInput): Promise<Problem[]> {
    return this.replace(id, (old) => problemOf(id, title, input, old));
  }

  /** `titleAmong` is given the titles in use at the moment of writing. */
  duplicate(original: Problem, id: string, titleAmong: (taken: Set<string>) => string): Promise<Problem[]> {
    return this.change((entries) => {
      const taken = new Set(entries.filter(isProblem).map(({ title }) => title));
      return [problemOf(id, titleAmong(taken), original), ...entries];
    });
  }

  rename(id: string, title: string): Promise<Problem[]> {
    return this.replace(id, (old) => old && { ...old, title, updatedAt: new Date().toISOString() });
  }

  remove(id: string): Promise<Problem[]> {
    return this.replace(id, () => undefined);
  }

  /** Puts removed problems back as they were, except any that have been saved again since. */
  restore(problems: Problem[]): Promise<Problem[]> {
    return this.change((entries) => [...problems.filter(({ id }) => !problemIn(entries, id)), ...entries]);
  }

  private replace(id: string, change: (old: Problem | undefined) => Problem | undefined): Promise<Problem[]> {
    return this.change((entries) => {
      const old = problemIn(entries, id);
      const next = change(old);
      return [...(next ? [next] : []), ...entries.filter((entry) => entry !== old)];
    });
  }

  private async change(change: (entries: unknown[]) => unknown[]): Promise<Problem[]> {
    return listed(await this.value.update((entries) => change(entries ?? [])));
  }
}
