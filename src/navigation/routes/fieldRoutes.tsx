import type { ItemFormParams } from '@/components/forms/itemFormParams';
import { CardDetailScreen } from '@/screens/cards/CardDetailScreen';
import { CardsScreen } from '@/screens/cards/CardsScreen';
import { PlantFormScreen } from '@/screens/plantings/PlantFormScreen';
import { PlantingDetailScreen } from '@/screens/plantings/PlantingDetailScreen';
import { WaitingToSendScreen } from '@/screens/queue/WaitingToSendScreen';
import { ReportDetailScreen } from '@/screens/reports/ReportDetailScreen';
import { ReportFormScreen } from '@/screens/reports/ReportFormScreen';

import { FORM_SCREEN_OPTIONS, type RouteDefinitions } from '../routeDefinitions';

export type FieldParamList = {
  WaitingToSend: undefined;
  ReportForm: ItemFormParams | undefined;
  ReportDetail: { reportId: string };
  PlantForm: ItemFormParams | undefined;
  PlantingDetail: { plantingId: string };
  Cards: undefined;
  /** `isNew` plays the reveal. */
  CardDetail: { cardId: string; isNew?: boolean };
};

export const fieldRoutes: RouteDefinitions<FieldParamList> = {
  WaitingToSend: { component: WaitingToSendScreen, path: 'waiting-to-send' },
  ReportForm: { component: ReportFormScreen, path: 'report', options: FORM_SCREEN_OPTIONS },
  ReportDetail: { component: ReportDetailScreen, path: 'r/:reportId' },
  PlantForm: { component: PlantFormScreen, path: 'plant', options: FORM_SCREEN_OPTIONS },
  PlantingDetail: { component: PlantingDetailScreen, path: 'p/:plantingId' },
  Cards: { component: CardsScreen, path: 'cards' },
  CardDetail: { component: CardDetailScreen, path: 'cards/:cardId' },
};
