import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACE } from '../../constants/layout';
import { MAX_LENGTH } from '../../domain/limits';
import { createLocationSchema } from '../../domain/names';
import { useSheet } from '../../hooks/useSheet';
import { selectLocations } from '../../redux/selectors/recordSelectors';
import { addLocation } from '../../redux/thunks/workplaceThunks';
import { Chip } from '../common/Chip';
import { FormGroup } from '../common/FormGroup';
import { NameSheet } from '../settings/NameSheet';

/** Chooses a location or adds one. A deleted `locationId` shows as no location. */
export function LocationPicker({ locationId, onChange }) {
  const dispatch = useDispatch();
  const locations = useSelector(selectLocations);
  const sheet = useSheet();
  return (
    <FormGroup label="Location">
      <View role="radiogroup" aria-label="Location" style={styles.chips}>
        <Chip
          label="None"
          isSelected={!locations.some(({ id }) => id === locationId)}
          onPress={() => onChange(null)}
        />
        {locations.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === locationId} onPress={() => onChange(id)} />
        ))}
        <Chip role="button" label="New location" icon="add" onPress={() => sheet.open()} />
      </View>
      <NameSheet
        sheet={sheet}
        title="New location"
        fieldLabel="Location name"
        lengthLimit={MAX_LENGTH.locationName}
        submitLabel="Add location"
        schema={createLocationSchema(locations)}
        onSubmit={async (name) => onChange(await dispatch(addLocation(name)))}
      />
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, marginVertical: -SPACE.xs },
});
