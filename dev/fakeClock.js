/** A clock that moves only when it is set. */
export function createFakeClock(initialTime) {
  let now = new Date(initialTime);
  return {
    getNow: () => now,
    setNow(time) {
      now = new Date(time);
    },
  };
}
