import { useChildMenu } from '../../hooks/sync/useChildMenu';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { DiscardCopySheet } from './DiscardCopySheet';

export function ChildMenuButton() {
  const menu = useChildMenu();
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Device menu" onPress={menu.sheet.open} />
      <Sheet sheet={menu.sheet} title="This device" message="It is a child, so it can only view.">
        <RowGroup>
          <ListRow
            icon="swap-horizontal-outline"
            title="Change to parent"
            subtitle="Needs the administrator PIN"
            onPress={menu.changeRole}
          />
          <ListRow
            icon="key-outline"
            title="Enter another key"
            subtitle="After a key change, or for another workplace"
            onPress={menu.enterKey}
          />
          <ListRow
            icon="exit-outline"
            tone="error"
            title="Leave this workplace"
            subtitle="Removes its records from this device"
            onPress={menu.confirmLeaving}
          />
        </RowGroup>
      </Sheet>
      <DiscardCopySheet discardCopy={menu.discardCopy} />
    </>
  );
}
