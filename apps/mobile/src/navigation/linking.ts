import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '../routes/routes.ts';
import type { Audience } from './screen-definition.ts';

export function getLinkingOptions(_audience: Audience, _apiUrl: string): LinkingOptions<Routes> | undefined {
  return undefined;
}
