import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { RootParamList, RootScreenProps } from './types';

export interface RouteDefinition<Name extends keyof RootParamList> {
  component: ComponentType<RootScreenProps<Name>>;
  /** Link path, such as `t/:treeId`. */
  path?: string;
  options?: NativeStackNavigationOptions;
}

/** The screens of one area, by route name. */
export type RouteDefinitions<ParamList> = {
  [Name in keyof ParamList & keyof RootParamList]: RouteDefinition<Name>;
};

/** `presentation: 'modal'` is avoided: on iOS it would cover the status card. */
export const FORM_SCREEN_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
