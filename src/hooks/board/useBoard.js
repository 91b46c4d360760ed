import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  selectBoardContent,
  selectLastChangedFolder,
  selectLastParentChangeAt,
} from '../../redux/selectors/boardSelectors';
import { selectDayKey, selectSessionDate } from '../../redux/selectors/checklistSelectors';
import { useServices } from '../useServices';
import { useBoardSync } from './useBoardSync';

export function useBoard() {
  const { keepAwake } = useServices();
  const isFocused = useIsFocused();
  const sync = useBoardSync();
  const dayKey = useSelector(selectDayKey);
  const lastChangedFolder = useSelector(selectLastChangedFolder);
  const [choice, setChoice] = useState(null);
  const folder = choice?.dayKey === dayKey ? choice.folder : lastChangedFolder;

  const content = useSelector((state) => selectBoardContent(state, folder));
  const sessionDate = useSelector((state) => selectSessionDate(state, folder));
  const lastParentChangeAt = useSelector(selectLastParentChangeAt);

  useEffect(() => {
    if (!isFocused) return undefined;
    keepAwake.activate();
    return () => {
      keepAwake.deactivate();
    };
  }, [isFocused, keepAwake]);

  return {
    ...content,
    sync,
    folder,
    sessionDate,
    lastParentChangeAt,
    changeFolder: (nextFolder) => setChoice({ dayKey, folder: nextFolder }),
  };
}
