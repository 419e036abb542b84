export interface LocatedValue {
  keys: string[];
  value: unknown;
}

/** Lists `value` and everything nested in it. */
export function listValues(value: unknown, keys: string[] = []): LocatedValue[] {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [{ keys, value }, ...entries.flatMap(([key, child]) => listValues(child, [...keys, key]))];
}

/** Returns a copy of `root` that holds `value` at `keys`. */
export function replaceValue<Root>(root: Root, { keys, value }: LocatedValue): Root {
  const [key, ...childKeys] = keys;
  if (key === undefined) {
    return value as Root;
  }
  const copy = Object.assign(Array.isArray(root) ? [] : {}, root);
  return Object.assign(copy, {
    [key]: replaceValue(Reflect.get(copy, key), { keys: childKeys, value }),
  });
}
