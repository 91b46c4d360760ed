/** `played` lists 'success', 'error', 'selection' and 'impact' in the order of the calls. */
export function createFakeHaptics() {
  const played = [];
  const createPlayer = (feedbackType) => () => {
    played.push(feedbackType);
  };

  return {
    played,
    playSuccess: createPlayer('success'),
    playError: createPlayer('error'),
    playSelection: createPlayer('selection'),
    playImpact: createPlayer('impact'),
  };
}
