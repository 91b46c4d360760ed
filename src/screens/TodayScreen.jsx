import { Page } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';

export function TodayScreen() {
  return (
    <Page>
      <TabHeader title="Today" />
    </Page>
  );
}
