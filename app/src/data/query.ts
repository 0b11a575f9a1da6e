import { combineLatest, map, type Observable } from 'rxjs';

/** A question to the diary: await it for one answer, or observe it for every later one too. */
export interface Query<T> extends PromiseLike<T> {
  /** Equal for equal questions, so a screen keeps its subscription across renders. */
  readonly key: string;
  observe(): Observable<T>;
}

export function createQuery<T>(key: string, read: () => Promise<T>, observe: () => Observable<T>): Query<T> {
  return { key, observe, then: (resolve, reject) => read().then(resolve, reject) };
}

/** `convert` may depend only on what the key already names. */
export const mapQuery = <T, U>(name: string, query: Query<T>, convert: (value: T) => U): Query<U> =>
  createQuery(
    `${name}(${query.key})`,
    async () => convert(await query),
    () => query.observe().pipe(map(convert)),
  );

/** Several queries as one, which answers once all of them have. */
export function combineQueries<T extends object>(queries: { [K in keyof T]: Query<T[K]> }): Query<T> {
  const names = Object.keys(queries);
  const parts: Query<unknown>[] = Object.values(queries);
  const named = (values: unknown[]) => Object.fromEntries(names.map((name, at) => [name, values[at]])) as T;
  return createQuery(
    parts.map((part, at) => `${names[at]}=${part.key}`).join('&'),
    () => Promise.all(parts).then(named),
    () => combineLatest(parts.map((part) => part.observe())).pipe(map(named)),
  );
}
