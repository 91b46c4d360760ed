import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FolderSegment } from '../components/checklist/FolderSegment';
import { Button } from '../components/common/Button';
import { useColumnsMaxWidth } from '../components/common/Columns';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { ItemList } from '../components/items/ItemList';
import { SPACE } from '../constants/layout';
import { FOLDER_LABELS } from '../domain/labels';
import { FOLDERS } from '../domain/sessions';
import { useItemsScreen } from '../hooks/items/useItemsScreen';
import { useWindowLayout } from '../hooks/useWindowLayout';

export function ItemsScreen({ route }) {
  const { folder, setFolder, isPrinting, printAllLabels, openNewItem } = useItemsScreen(
    route.params?.folder,
  );
  const { isWide } = useWindowLayout();
  return (
    <Screen
      title="Items"
      isScrollable={false}
      maxWidth={useColumnsMaxWidth()}
      headerAction={
        <IconButton
          icon="print-outline"
          label="Print all labels"
          isDisabled={isPrinting}
          onPress={printAllLabels}
        />
      }
      footer={!isWide && <Button label="Add item" icon="add" onPress={() => openNewItem(folder)} />}
    >
      {isWide ? (
        <FolderColumns onAddItem={openNewItem} />
      ) : (
        <>
          <FolderSegment folder={folder} onChange={setFolder} style={styles.listHeader} />
          <ItemList key={folder} folder={folder} />
        </>
      )}
    </Screen>
  );
}

function FolderColumns({ onAddItem }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.columns, { paddingBottom: bottom }]}>
      {FOLDERS.map((folder) => (
        <View key={folder} style={styles.column}>
          <Section
            title={FOLDER_LABELS[folder]}
            action={
              <Button
                label="Add item"
                aria-label={`Add item to ${FOLDER_LABELS[folder]}`}
                icon="add"
                variant="secondary"
                onPress={() => onAddItem(folder)}
              />
            }
            style={styles.listHeader}
          />
          <ItemList folder={folder} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  listHeader: { marginHorizontal: SPACE.lg, marginTop: SPACE.xs },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
