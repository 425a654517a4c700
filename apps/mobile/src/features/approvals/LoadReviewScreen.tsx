import type { ReactNode } from 'react';

export function LoadReviewScreen(): ReactNode {
  return null;
}
