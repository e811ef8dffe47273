import type { ConnectionState } from '@northing/client';
import type { ColorName } from '@northing/design';
import type { LucideIcon } from 'lucide-react-native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';

export const CONNECTION_APPEARANCE: Record<
  ConnectionState['status'],
  { readonly icon: LucideIcon; readonly color: ColorName }
> = {
  disconnected: { icon: WifiOff, color: 'danger' },
  connecting: { icon: RefreshCw, color: 'secondaryText' },
  live: { icon: Radio, color: 'success' },
  stale: { icon: ClockAlert, color: 'warning' },
};
