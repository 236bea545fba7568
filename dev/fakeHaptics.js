export function createFakeHaptics() {
  const playedPatterns = [];
  return {
    playSuccess: () => playedPatterns.push("success"),
    playRefusal: () => playedPatterns.push("refusal"),
    playLift: () => playedPatterns.push("lift"),

    getPlayedPatterns: () => [...playedPatterns],
  };
}
