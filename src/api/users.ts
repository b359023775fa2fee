import type { Coordinate } from '@/geo/coordinate';

import type { ApiClient } from './client';
import type { Schemas } from './types';

export type CurrentUser = Schemas['Profile'];

export async function fetchCurrentUser(client: ApiClient): Promise<CurrentUser> {
  return (await client.get<CurrentUser>('/me')).data;
}

export async function updateDisplayName(
  client: ApiClient,
  displayName: string,
): Promise<CurrentUser> {
  return (await client.patch<CurrentUser>('/me', { displayName })).data;
}

export async function fetchCityChoices(
  client: ApiClient,
  { lat, lng }: Coordinate,
): Promise<Schemas['CityChoice'][]> {
  return (await client.post<Schemas['ItemList_CityChoice_']>('/areas/cities', { lat, lng })).data
    .items;
}

export async function updateHomeArea(
  client: ApiClient,
  homeArea: Schemas['HomeAreaUpdate'],
): Promise<CurrentUser> {
  return (await client.put<CurrentUser>('/me/home-area', homeArea)).data;
}
