import { useAwardNotices } from '@/hooks/notices/useAwardNotices';
import { usePushNotices } from '@/hooks/notices/usePushNotices';
import { useRankNotice } from '@/hooks/notices/useRankNotice';
import { useSeasonalIcon } from '@/hooks/notices/useSeasonalIcon';

/** Shows the notices that belong to no screen. A component, so that they re-render nothing else. */
export function AppNotices() {
  useAwardNotices();
  useRankNotice();
  useSeasonalIcon();
  usePushNotices();
  return null;
}
