import type { CrownForm } from '@/components/art';

export interface SharedItem {
  type: 'tree' | 'report' | 'planting' | 'post';
  id: string;
  title: string;
  description: string;
  photoKey: string | null;
  /** The portrait that replaces a missing photo. */
  crownForm?: CrownForm | null;
}
