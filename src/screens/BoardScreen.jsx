import { Page } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';

export function BoardScreen() {
  return (
    <Page>
      <TabHeader title="Board" />
    </Page>
  );
}
