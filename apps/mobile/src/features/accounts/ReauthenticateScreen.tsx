import type { ReactNode } from 'react';

export function ReauthenticateScreen(): ReactNode {
  return null;
}
