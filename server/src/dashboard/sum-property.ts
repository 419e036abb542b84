export function sumProperty<Key extends string>(
  rows: Record<NoInfer<Key>, number>[],
  key: Key,
): number {
  return rows.reduce((sum, row) => sum + row[key], 0);
}
