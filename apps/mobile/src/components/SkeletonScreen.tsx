import type { ReactNode } from 'react';
import { Screen } from '../ui/Screen.tsx';
import { ScreenHeader } from '../ui/ScreenHeader.tsx';
import { ScrollContent } from '../ui/ScrollContent.tsx';
import { ListSkeleton } from '../ui/Skeleton.tsx';

/** Stands in for a stack screen while its records are read. */
export function SkeletonScreen({ title, isForm }: { title: string; isForm?: boolean }): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} isForm={isForm} />}>
      <ScrollContent>
        <ListSkeleton heroHeight={130} rowCount={3} />
      </ScrollContent>
    </Screen>
  );
}
