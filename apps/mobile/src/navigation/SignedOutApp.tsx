import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { createQueryClient } from '../data/api/query-client.ts';
import { PushTokenCleanup } from '../features/push/PushTokenCleanup.tsx';
import { UpdateGate } from '../features/recovery/UpdateGate.tsx';
import { StackNavigator } from './StackNavigator.tsx';

export function SignedOutApp(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <PushTokenCleanup />
      <UpdateGate>
        <StackNavigator audience="signed_out" />
      </UpdateGate>
    </QueryClientProvider>
  );
}
