import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { messageFor } from '../../domain/Refusal';

interface ActionOptions<Result> {
  /** Shown when the action fails with no message of its own. */
  failure: string;
  outdates?: QueryKey[];
  onDone?: (result: Result) => void;
}

export interface Action<Input = void> {
  run: (input: Input) => void;
  isBusy: boolean;
  error: string | undefined;
  clearError: () => void;
}

/** A write that a user starts. It ignores further starts until it has ended. */
export function useAction<Input = void, Result = unknown>(
  work: (input: Input) => Promise<Result>,
  { failure, outdates = [], onDone }: ActionOptions<Result>,
): Action<Input> {
  const cache = useQueryClient();
  const isRunning = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: work,
    // After a failure too, since an action of several steps may have finished some.
    onSettled: async () => {
      await Promise.all(outdates.map(queryKey => cache.invalidateQueries({ queryKey })));
      isRunning.current = false;
    },
  });
  const run = useCallback(
    (input: Input) => {
      if (!isRunning.current) {
        isRunning.current = true;
        mutate(input, { onSuccess: result => onDone?.(result) });
      }
    },
    [mutate, onDone],
  );
  return {
    run,
    isBusy: isPending,
    error: error ? messageFor(error, failure) : undefined,
    // Resetting a running action would drop its result, and a retry runs before `error` clears.
    clearError: () => error && !isRunning.current && reset(),
  };
}
