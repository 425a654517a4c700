import type { ReactNode } from 'react';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';

export function PaySkeleton(): ReactNode {
  return (
    <ScrollContent>
      <ListSkeleton heroHeight={160} />
    </ScrollContent>
  );
}
