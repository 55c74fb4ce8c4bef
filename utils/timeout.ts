/** Resolves with null if `promise` rejects, or has not settled after `timeoutMs`. */
export function resolveWithin<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs, null);
    promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}
