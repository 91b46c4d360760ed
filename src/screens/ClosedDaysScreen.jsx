import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Columns, useColumnsMaxWidth } from '../components/common/Columns';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { IconButton } from '../components/common/IconButton';
import { ListRow } from '../components/common/ListRow';
import { MessagePanel } from '../components/common/MessagePanel';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { ClosedDateSheet } from '../components/settings/ClosedDateSheet';
import { WeekdayToggles } from '../components/settings/WeekdayToggles';
import { formatClosedDate } from '../domain/closedDayEditing';
import { useClosedDaysScreen } from '../hooks/settings/useClosedDaysScreen';

export function ClosedDaysScreen() {
  const { sheet, removal, weekdays, upcomingDates, pastDates, toggleWeekday, removeDate } =
    useClosedDaysScreen();
  return (
    <Screen
      title="Closed days"
      maxWidth={useColumnsMaxWidth()}
      footer={<Button label="Add date" icon="add" onPress={() => sheet.open()} />}
    >
      <Columns>
        <Section title="Closed every week">
          <WeekdayToggles weekdays={weekdays} onToggle={toggleWeekday} />
          <AppText variant="caption" tone="tertiary">
            Tap the days you are closed. The calendar shades them, and checking still works.
          </AppText>
        </Section>
        <>
          <Section title="Upcoming dates">
            {upcomingDates.length > 0 ? (
              <ClosedDateRows closedDates={upcomingDates} tone="accent" onRemove={removeDate} />
            ) : (
              <MessagePanel
                icon="calendar-outline"
                title="No upcoming dates"
                message="Add holidays and other one-off closures."
              />
            )}
          </Section>
          {pastDates.length > 0 && (
            <Section title="Past dates">
              <ClosedDateRows closedDates={pastDates} tone="neutral" onRemove={removeDate} />
            </Section>
          )}
        </>
      </Columns>
      {sheet.phase !== 'closed' && <ClosedDateSheet sheet={sheet} />}
      <ConfirmSheet confirmation={removal} />
    </Screen>
  );
}

function ClosedDateRows({ closedDates, tone, onRemove }) {
  return (
    <RowGroup>
      {closedDates.map((closedDate) => (
        <ListRow
          key={closedDate.id}
          icon="bed-outline"
          tone={tone}
          title={formatClosedDate(closedDate.date)}
          subtitle={closedDate.label}
          trailing={
            <IconButton
              icon="trash-outline"
              label={`Remove ${formatClosedDate(closedDate.date)}`}
              onPress={() => onRemove(closedDate)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
