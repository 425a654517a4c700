import type { ReactNode } from 'react';

export function MemberScreen(): ReactNode {
  return null;
}
