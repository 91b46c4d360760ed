import { Button } from '../components/common/Button';
import { Columns, useColumnsMaxWidth } from '../components/common/Columns';
import { DiscardSheet } from '../components/common/DiscardSheet';
import { Screen } from '../components/common/Screen';
import { TextField } from '../components/common/TextField';
import { NoStaffPanel } from '../components/staff/NoStaffPanel';
import { StaffPicker } from '../components/staff/StaffPicker';
import { MAX_LENGTH } from '../domain/limits';
import { useNoteEditor } from '../hooks/today/useNoteEditor';

export function NoteEditorScreen() {
  const editor = useNoteEditor();
  const columnsMaxWidth = useColumnsMaxWidth();
  const hasStaff = editor.staff.length > 0;
  return (
    <Screen
      title="Handover note"
      maxWidth={hasStaff ? columnsMaxWidth : undefined}
      footer={
        hasStaff && (
          <Button label="Save note" isBusy={editor.isSaving} onPress={editor.submitNote} />
        )
      }
    >
      {hasStaff ? (
        <Columns>
          <TextField
            label="Note"
            hint="Shown on Today until the next open day is over."
            placeholder="What should the next shift know?"
            multiline
            lengthLimit={MAX_LENGTH.noteText}
            value={editor.values.text}
            error={editor.errors.text}
            onChangeText={editor.changeText}
          />
          <StaffPicker
            title="Who is writing?"
            staff={editor.staff}
            selectedId={editor.values.staffId}
            error={editor.errors.staffId}
            onSelect={editor.selectStaffMember}
          />
        </Columns>
      ) : (
        <NoStaffPanel message="A note carries its writer’s name. Add the people who work here first." />
      )}
      <DiscardSheet guard={editor.discardGuard} />
    </Screen>
  );
}
