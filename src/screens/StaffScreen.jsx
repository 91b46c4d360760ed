import { Avatar } from '../components/common/Avatar';
import { Button } from '../components/common/Button';
import { Columns, useColumnsMaxWidth } from '../components/common/Columns';
import { ListRow } from '../components/common/ListRow';
import { MessagePanel } from '../components/common/MessagePanel';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { AddNameCard } from '../components/settings/AddNameCard';
import { NameSheet } from '../components/settings/NameSheet';
import { MAX_LENGTH } from '../domain/limits';
import { formatCount } from '../domain/text';
import { useStaffScreen } from '../hooks/settings/useStaffScreen';

export function StaffScreen() {
  const { sheet, activeStaff, archivedStaff, ...staffScreen } = useStaffScreen();
  const isArchived = sheet.value?.archived;
  return (
    <Screen title="Staff" maxWidth={useColumnsMaxWidth()}>
      <Columns>
        <AddNameCard
          label="Name"
          hint="Shown on registrations and handover notes."
          lengthLimit={MAX_LENGTH.staffName}
          submitLabel="Add staff member"
          schema={staffScreen.newNameSchema}
          onAdd={staffScreen.addMember}
        />
        <>
          {activeStaff.length > 0 ? (
            <StaffSection
              title={formatCount(activeStaff.length, 'person', 'people')}
              members={activeStaff}
              onEdit={sheet.open}
            />
          ) : (
            <MessagePanel
              icon="people-outline"
              title="Nobody can sign off yet"
              message="Add everyone who opens or closes. They need no account or PIN."
            />
          )}
          {archivedStaff.length > 0 && (
            <StaffSection title="Archived" members={archivedStaff} onEdit={sheet.open} />
          )}
        </>
      </Columns>
      <NameSheet
        sheet={sheet}
        title="Edit staff member"
        message="History keeps names as they were registered. Archived people cannot be chosen."
        fieldLabel="New name"
        lengthLimit={MAX_LENGTH.staffName}
        submitLabel="Rename"
        initialName={sheet.value?.name}
        schema={staffScreen.renameSchema}
        onSubmit={staffScreen.renameMember}
      >
        <Button
          label={isArchived ? 'Unarchive' : 'Archive'}
          icon={isArchived ? 'arrow-undo-outline' : 'archive-outline'}
          variant="secondary"
          onPress={staffScreen.toggleArchived}
        />
      </NameSheet>
    </Screen>
  );
}

function StaffSection({ title, members, onEdit }) {
  return (
    <Section title={title}>
      <RowGroup>
        {members.map((member) => (
          <ListRow
            key={member.id}
            title={member.name}
            subtitle={member.archived && 'Archived'}
            leading={<Avatar name={member.name} tone={member.archived ? 'neutral' : 'accent'} />}
            onPress={() => onEdit(member)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
