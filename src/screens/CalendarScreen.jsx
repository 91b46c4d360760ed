import { Page } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';

export function CalendarScreen() {
  return (
    <Page>
      <TabHeader title="Calendar" />
    </Page>
  );
}
