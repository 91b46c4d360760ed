import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button';
import { MessagePanel } from '../common/MessagePanel';

/** Shown when the folder has no items, or when `filters` hide all of them. */
export function EmptyChecklist({ folder, hasItems, filters }) {
  const navigation = useNavigation();
  if (!hasItems) {
    return (
      <MessagePanel icon="list-outline" title="No items." message="Add items in Settings.">
        <Button
          label="Add items"
          icon="add"
          onPress={() => navigation.navigate('Items', { folder })}
        />
      </MessagePanel>
    );
  }
  return (
    <MessagePanel
      icon="checkmark-done"
      tone="success"
      title="Nothing unfinished here"
      message={`Every item ${filters.locationId ? 'in this location' : 'on this list'} is done.`}
    >
      <Button label="Show all items" variant="secondary" onPress={filters.clearFilters} />
    </MessagePanel>
  );
}
