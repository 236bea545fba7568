export function createClockAdapter() {
  return { getNow: () => new Date() };
}
