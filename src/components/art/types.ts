import type { ComponentType } from 'react';
import type { SvgProps } from 'react-native-svg';

import type { Schemas } from '@/api/types';

export type SvgAsset = ComponentType<SvgProps>;
export type CrownForm = Schemas['CrownForm'];
export type LeafType = Schemas['LeafType'];
export type Rank = Schemas['Rank'];
