import { useEffect, useState } from 'react';

import { reportFailure } from '../../../services/reportFailure';
import type { ProgressListener } from '../../../services/progress';
import type { ServiceContext } from '../../../services/serviceContext';
import { useServiceContext } from '../../../store/hooks';

type Task<Input, Result> = (
  context: ServiceContext,
  input: Input,
  onProgress: ProgressListener,
) => Promise<Result>;

interface TaskState<Result> {
  progressRatio: number;
  result?: Result;
  error?: unknown;
}

/**
 * Runs `task` whenever the identity of `input` changes. Unlike a query endpoint, it neither
 * serializes `input` nor caches the result, and both can hold thousands of rows.
 */
export function useBackgroundTask<Input, Result>(
  task: Task<Input, Result>,
  input: Input,
): TaskState<Result> {
  const context = useServiceContext();
  const [state, setState] = useState<(TaskState<Result> & { input: Input }) | null>(null);

  useEffect(() => {
    let isCurrent = true;
    function update(newState: TaskState<Result>) {
      if (isCurrent) setState({ ...newState, input });
    }
    task(context, input, (progressRatio) => update({ progressRatio })).then(
      (result) => update({ progressRatio: 1, result }),
      (error: unknown) => {
        reportFailure(context.crashReporter, error);
        update({ progressRatio: 1, error });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [context, input, task]);

  return state?.input === input ? state : { progressRatio: 0 };
}
