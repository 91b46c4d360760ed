import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectTodayChecklists } from '../../redux/selectors/calendarSelectors';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { FolderSummaryRow } from '../dayDetail/FolderSummaryRow';

export function TodaySummary({ onPress }) {
  const checklists = useFocusedSelector(selectTodayChecklists);
  return (
    <Section title="Today">
      <RowGroup>
        {checklists.map((checklist) => (
          <FolderSummaryRow key={checklist.folder} checklist={checklist} onPress={onPress} />
        ))}
      </RowGroup>
    </Section>
  );
}
