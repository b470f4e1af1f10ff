/** Gives `enqueue(task)`, which runs each task once those before it have settled. */
export function createQueue() {
  let last = Promise.resolve();
  return function enqueue(task) {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
