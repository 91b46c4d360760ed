import { Button } from '../components/common/Button';
import { Columns, useColumnsMaxWidth } from '../components/common/Columns';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { ListRow } from '../components/common/ListRow';
import { MessagePanel } from '../components/common/MessagePanel';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { AddNameCard } from '../components/settings/AddNameCard';
import { NameSheet } from '../components/settings/NameSheet';
import { MAX_LENGTH } from '../domain/limits';
import { formatCount } from '../domain/text';
import { useLocationsScreen } from '../hooks/settings/useLocationsScreen';

export function LocationsScreen() {
  const { locations, sheet, ...locationsScreen } = useLocationsScreen();
  return (
    <Screen title="Locations" maxWidth={useColumnsMaxWidth()}>
      <Columns>
        <AddNameCard
          label="Location name"
          hint="Such as Entrance, Kitchen or Register."
          lengthLimit={MAX_LENGTH.locationName}
          submitLabel="Add location"
          schema={locationsScreen.newNameSchema}
          onAdd={locationsScreen.addLocation}
        />
        {locations.length > 0 ? (
          <Section title={formatCount(locations.length, 'location')}>
            <RowGroup>
              {locations.map((location) => (
                <ListRow
                  key={location.id}
                  icon="location-outline"
                  title={location.name}
                  subtitle={formatCount(locationsScreen.countItems(location), 'item')}
                  onPress={() => sheet.open(location)}
                />
              ))}
            </RowGroup>
          </Section>
        ) : (
          <MessagePanel
            icon="location-outline"
            title="No locations yet"
            message="Give items a location, and staff can work through one area at a time."
          />
        )}
      </Columns>
      <NameSheet
        sheet={sheet}
        title="Edit location"
        fieldLabel="New name"
        lengthLimit={MAX_LENGTH.locationName}
        submitLabel="Rename"
        initialName={sheet.value?.name}
        schema={locationsScreen.renameSchema}
        onSubmit={locationsScreen.renameLocation}
      >
        <Button
          label="Delete location"
          icon="trash-outline"
          variant="destructive"
          onPress={locationsScreen.deleteLocation}
        />
      </NameSheet>
      <ConfirmSheet confirmation={locationsScreen.deletion} />
    </Screen>
  );
}
