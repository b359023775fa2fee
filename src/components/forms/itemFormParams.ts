import { type Coordinate, parseCoordinate } from '@/geo/coordinate';

export interface ItemFormParams {
  /** A failed queue item to edit. */
  queueItemId?: string;
  /** The centre of the map that opened the form. */
  lat?: number;
  lng?: number;
}

/** Route parameters can come from a link, as strings of any content, so they are parsed. */
export function getFallbackCoordinate({ lat, lng }: ItemFormParams): Coordinate | null {
  return parseCoordinate(`${lat}, ${lng}`);
}
