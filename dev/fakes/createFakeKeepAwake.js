/** `isActive` returns whether the screen is being kept awake. */
export function createFakeKeepAwake() {
  let isActive = false;

  return {
    activate() {
      isActive = true;
    },
    deactivate() {
      isActive = false;
    },
    isActive: () => isActive,
  };
}
