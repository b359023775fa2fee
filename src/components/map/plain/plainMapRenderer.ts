import type { MapRenderer } from '@/services';

import { PlainMap } from './PlainMap';

export const plainMapRenderer: MapRenderer = { MapView: PlainMap };
