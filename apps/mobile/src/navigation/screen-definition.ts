import type { Role } from '@fuel-fleet/domain/users';
import type { ComponentType } from 'react';
import type { RouteProps, Routes } from '../routes/routes.ts';

export type Audience = Role | 'signed_out';

export interface ScreenDefinition<Name extends keyof Routes> {
  component: ComponentType<RouteProps<Name>>;
  /** The screen does not exist for anyone else. */
  audience: Audience[];
  /** Slides up from the bottom, as forms do. */
  isSheet?: boolean;
}

export type ScreenDefinitions<AreaRoutes> = { [Name in keyof AreaRoutes & keyof Routes]: ScreenDefinition<Name> };
