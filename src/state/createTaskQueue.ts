import noop from 'lodash/noop';

/** Returns a function that runs each task after the previous one has settled, and settles as that task does. */
export function createTaskQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = result.catch(noop);
    return result;
  };
}
