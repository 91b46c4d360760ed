import { FolderSegment } from '../components/checklist/FolderSegment';
import { Columns, useColumnsMaxWidth } from '../components/common/Columns';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { DiscardSheet } from '../components/common/DiscardSheet';
import { FormGroup } from '../components/common/FormGroup';
import { getFieldProps } from '../components/common/getFieldProps';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { TextField } from '../components/common/TextField';
import { ItemEditorFooter, ShowLabelButton } from '../components/items/ItemEditorFooter';
import { LocationPicker } from '../components/items/LocationPicker';
import { QrValueCard } from '../components/items/QrValueCard';
import { MAX_LENGTH } from '../domain/limits';
import { useItemEditor } from '../hooks/items/useItemEditor';

const KIND_OPTIONS = [
  { value: 'tap', label: 'Tap', icon: 'hand-left-outline' },
  { value: 'qr', label: 'QR code', icon: 'qr-code-outline' },
];

const KIND_CAPTIONS = {
  tap: 'Staff tap the item when it is done.',
  qr: 'Staff scan a label where the job is done.',
};

export function ItemEditorScreen({ route }) {
  const editor = useItemEditor(route.params);
  const { form, item, scrollRef, titleInputRef, qrValueInputRef } = editor;
  const { values, touched, errors, setFieldValue } = form;

  return (
    <Screen
      title={item ? 'Edit item' : 'New item'}
      maxWidth={useColumnsMaxWidth()}
      headerAction={
        item && <IconButton icon="trash-outline" label="Delete item" onPress={editor.deleteItem} />
      }
      footer={<ItemEditorFooter editor={editor} />}
      scrollRef={scrollRef}
    >
      <Columns>
        <>
          <TextField
            ref={titleInputRef}
            label="Title"
            placeholder="What needs doing?"
            lengthLimit={MAX_LENGTH.itemTitle}
            returnKeyType="done"
            {...getFieldProps(form, 'title')}
          />
          <FormGroup label="Folder" error={touched.folder ? errors.folder : undefined}>
            <FolderSegment
              folder={values.folder}
              onChange={(folder) => setFieldValue('folder', folder)}
            />
          </FormGroup>
          <LocationPicker
            locationId={values.locationId}
            onChange={(locationId) => setFieldValue('locationId', locationId)}
          />
        </>
        <>
          <FormGroup label="Confirmed by" caption={KIND_CAPTIONS[values.kind]}>
            <SegmentedControl
              label="Confirmed by"
              options={KIND_OPTIONS}
              value={values.kind}
              onChange={editor.changeKind}
            />
          </FormGroup>
          <QrValueCard
            form={form}
            item={item}
            inputRef={qrValueInputRef}
            onLayout={editor.revealQrValue}
          >
            {!item && <ShowLabelButton editor={editor} />}
          </QrValueCard>
        </>
      </Columns>
      <ConfirmSheet confirmation={editor.deletion} />
      <DiscardSheet guard={editor.guard} />
    </Screen>
  );
}
