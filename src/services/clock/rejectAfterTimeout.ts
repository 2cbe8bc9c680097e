/** Settles as `operation` does, or rejects if `operation` is still pending after `timeoutMs`. */
export function rejectAfterTimeout<Result>(operation: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`operation exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
