import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { Chip } from '../common/Chip';

const ALL_LOCATIONS = { id: null, name: 'All' };

/** `filters` is the result of `useChecklistFilters`. */
export function FilterBar({ filters }) {
  const options = filters.locations.length > 0 ? [ALL_LOCATIONS, ...filters.locations] : [];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="checkbox"
        label="Unfinished only"
        icon="filter"
        isSelected={filters.isUnfinishedOnly}
        onPress={() => filters.setIsUnfinishedOnly(!filters.isUnfinishedOnly)}
      />
      {options.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={filters.locationId === id}
          onPress={() => filters.setLocationId(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SPACE.lg, marginVertical: -SPACE.xs },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
