import { useSelector } from 'react-redux';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { selectSortedDevices } from '../../redux/selectors/syncSelectors';
import { selectDeviceId } from '../../redux/slices/installationSlice';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

const APPEARANCES_BY_ROLE = {
  parent: { title: 'Parent', icon: 'checkbox-outline' },
  child: { title: 'Child', icon: 'eye-outline' },
};

export function DeviceList() {
  const { formatRelativeTime } = useTimeFormat();
  const ownId = useSelector(selectDeviceId);
  const devices = useSelector(selectSortedDevices);
  const hasOtherParent = devices.some(({ id, role }) => role === 'parent' && id !== ownId);
  return (
    <Section title="Devices">
      <RowGroup>
        {devices.map(({ id, role, createdAt }) => (
          <ListRow
            key={id}
            {...APPEARANCES_BY_ROLE[role]}
            subtitle={`Set up: ${formatRelativeTime(createdAt)}`}
            trailing={id === ownId && <Pill label="This device" tone="accent" />}
          />
        ))}
      </RowGroup>
      {hasOtherParent && (
        <Notice
          tone="warning"
          title="More than one parent"
          message="Use only one for input. If the other is lost or no longer used, replace the key."
        />
      )}
    </Section>
  );
}
