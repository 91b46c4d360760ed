const RESPONSES = {
  undetermined: { granted: false, canAskAgain: true, status: 'undetermined' },
  granted: { granted: true, canAskAgain: true, status: 'granted' },
  denied: { granted: false, canAskAgain: true, status: 'denied' },
  blocked: { granted: false, canAskAgain: false, status: 'denied' },
};

export const PERMISSION_STATES = Object.keys(RESPONSES);

/**
 * An operating system permission, initially granted. A state is 'undetermined', 'granted',
 * 'denied' (the app may ask again) or 'blocked' (only the device's settings can grant it).
 */
export function createFakePermission() {
  let state = 'granted';
  let promptAnswer = 'granted';
  let promptCount = 0;

  return {
    getPermission: async () => RESPONSES[await state],

    async requestPermission() {
      if (state === 'undetermined' || state === 'denied') {
        promptCount += 1;
        state = await promptAnswer;
      }
      return RESPONSES[await state];
    },

    /** Sets the state. A promise of a state keeps `getPermission` pending until it resolves. */
    setPermission(nextState) {
      state = nextState;
    },

    /** Sets the state that a prompt results in. A promise keeps the prompt open. */
    setPromptAnswer(nextAnswer) {
      promptAnswer = nextAnswer;
    },

    /** Returns how many system prompts the user has seen. */
    getPromptCount: () => promptCount,
  };
}
