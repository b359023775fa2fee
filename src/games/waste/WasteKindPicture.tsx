import { Picture } from '@/games/quiz/Picture';

import type { WasteKindSlug } from './types';
import { WASTE_KIND_PICTURES } from './wasteKindPictures';

export function WasteKindPicture({ slug, size }: { slug: WasteKindSlug; size: number }) {
  return <Picture source={WASTE_KIND_PICTURES[slug]} size={size} />;
}
