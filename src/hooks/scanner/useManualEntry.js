import { useState } from 'react';
import { useStore } from 'react-redux';
import { describeCodeOwners, MISMATCH_MESSAGE } from '../../domain/qrMatching';
import { selectItems } from '../../redux/selectors/recordSelectors';
import { useServices } from '../useServices';

/** Holds the typed code. `confirmCode(text)` returns whether the code was accepted. */
export function useManualEntry(confirmCode) {
  const store = useStore();
  const { haptics } = useServices();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState(null);

  function changeText(nextText) {
    setText(nextText);
    setProblem(null);
  }

  function submitCode() {
    if (text.trim() === '') {
      setProblem({ error: 'Type the code printed on the label.' });
    } else if (!confirmCode(text)) {
      haptics.playError();
      const detail = describeCodeOwners(selectItems(store.getState()), text);
      setProblem({ error: MISMATCH_MESSAGE, detail });
    }
  }

  return { text, error: problem?.error, errorDetail: problem?.detail, changeText, submitCode };
}
