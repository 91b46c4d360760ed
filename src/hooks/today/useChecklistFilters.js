import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectFilteredItems, selectUsedLocations } from '../../redux/selectors/checklistSelectors';

export function useChecklistFilters(folder) {
  const locations = useSelector((state) => selectUsedLocations(state, folder));
  const [chosenLocationId, setLocationId] = useState(null);
  const [isUnfinishedOnly, setIsUnfinishedOnly] = useState(false);
  const locationId = locations.some(({ id }) => id === chosenLocationId) ? chosenLocationId : null;
  const visibleItems = useSelector(
    (state) => selectFilteredItems(state, { folder, locationId, isUnfinishedOnly }),
    shallowEqual,
  );

  function clearFilters() {
    setLocationId(null);
    setIsUnfinishedOnly(false);
  }

  return {
    locations,
    locationId,
    isUnfinishedOnly,
    visibleItems,
    setLocationId,
    setIsUnfinishedOnly,
    clearFilters,
  };
}
