import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MessagePanel } from '../common/MessagePanel';

/** A `MessagePanel` for a request whose duration is unknown. */
export function BusyPanel({
  icon = 'cloud-outline',
  title = 'Contacting the server',
  message,
  children,
}) {
  const { colors } = useTheme();
  return (
    <MessagePanel icon={icon} title={title} message={message}>
      <ActivityIndicator aria-label={title} size="large" color={colors.accent.text} />
      {children}
    </MessagePanel>
  );
}
