/** Returns the fields of `current` whose JSON value differs from that in `initial`. */
export function pickChangedFields<Fields extends object>(initial: NoInfer<Fields>, current: Fields): Partial<Fields> {
  const changedEntries = Object.entries(current).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
