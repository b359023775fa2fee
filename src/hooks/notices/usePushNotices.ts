import { useEffect } from 'react';

import { useFeedback } from '@/hooks';
import { useServices } from '@/services';

export function usePushNotices(): void {
  const { pushGateway } = useServices();
  const { showInfo } = useFeedback();
  useEffect(
    () => pushGateway?.onMessage(({ title, body }) => showInfo(body, title)),
    [pushGateway, showInfo],
  );
}
