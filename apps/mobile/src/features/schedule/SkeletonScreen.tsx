import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';

export function SkeletonScreen(headerProps: { title: string; isForm?: boolean }): ReactNode {
  return (
    <Screen header={<ScreenHeader {...headerProps} />}>
      <ScrollContent>
        <ListSkeleton rowCount={3} />
      </ScrollContent>
    </Screen>
  );
}
