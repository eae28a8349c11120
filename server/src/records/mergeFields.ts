/**
 * `{ ...base, ...added }`, for hot paths. On Node 20, a spread that is followed by new keys gives
 * each result a hidden class of its own, which makes every later read of it slow.
 */
export function mergeFields<Base extends object, Added extends object>(
  base: Base,
  added: Added,
): Base & Added {
  return Object.assign({}, base, added);
}
