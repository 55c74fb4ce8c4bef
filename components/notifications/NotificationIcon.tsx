import { type IconName, IconTile } from '@/components/ui';
import type { Tone } from '@/constants/palette';
import type { NotificationKind } from '@/types/generated';

const APPEARANCES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  request_received: { icon: 'file-tray-outline', tone: 'accent' },
  request_offered: { icon: 'pricetag-outline', tone: 'accent' },
  request_accepted: { icon: 'checkmark-circle-outline', tone: 'success' },
  request_declined: { icon: 'remove-circle-outline', tone: 'neutral' },
  request_expired: { icon: 'hourglass-outline', tone: 'warning' },
  appointment_requested: { icon: 'calendar-outline', tone: 'warning' },
  appointment_confirmed: { icon: 'calendar-outline', tone: 'success' },
  appointment_declined: { icon: 'calendar-clear-outline', tone: 'error' },
  appointment_cancelled: { icon: 'close-circle-outline', tone: 'error' },
  appointment_completed: { icon: 'star-outline', tone: 'teal' },
  thread_message: { icon: 'chatbubble-outline', tone: 'violet' },
  centre_reviewed: { icon: 'star-outline', tone: 'teal' },
};

export function NotificationIcon({ kind }: { kind: NotificationKind }) {
  // A newer server may send a kind that this release does not know.
  const { icon = 'notifications-outline', tone } = { ...APPEARANCES[kind] };
  return <IconTile icon={icon} tone={tone} />;
}
