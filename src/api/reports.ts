import type { Coordinate } from '@/geo/coordinate';

import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Report = Schemas['ReportDetail'];
export type ReportType = Schemas['ReportType'];
export type NearbyReport = Schemas['NearbyReport'];

export async function fetchReport(client: ApiClient, reportId: string): Promise<Report> {
  return (await client.get<Report>(`/reports/${encodeURIComponent(reportId)}`)).data;
}

export async function fetchNearbyReports(
  client: ApiClient,
  type: ReportType,
  { lat, lng }: Coordinate,
): Promise<NearbyReport[]> {
  const params = { type, lat, lng };
  const response = await client.get<Schemas['ItemList_NearbyReport_']>('/reports/nearby', {
    params,
  });
  return response.data.items;
}

export async function deleteReport(client: ApiClient, reportId: string): Promise<void> {
  await client.delete(`/reports/${reportId}`);
}
