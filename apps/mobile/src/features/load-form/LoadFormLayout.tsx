import { MAX_LOAD_PHOTOS, type LoadInput } from '@fuel-fleet/domain/loads';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ErrorBanner } from '../../components/ErrorState.tsx';
import type { Submission } from '../../components/forms/use-submittable-form.ts';
import { PhotoField } from '../../components/photos/PhotoField.tsx';
import { Button } from '../../ui/Button.tsx';
import { ButtonPair } from '../../ui/ButtonPair.tsx';
import { Card } from '../../ui/Card.tsx';
import { FormContent } from '../../ui/FormContent.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import { AccessorialFields } from './AccessorialFields.tsx';
import { BolFields } from './BolFields.tsx';
import type { LoadFormHandle } from './load-form-schema.ts';
import { PayPreview } from './PayPreview.tsx';
import { RouteFields } from './RouteFields.tsx';
import { TripFields } from './TripFields.tsx';

/** How many of the newest loads supply the recent choices. */
export const RECENT_LOAD_COUNT = 50;

interface LoadFormLayoutProps {
  title: string;
  submitLabel: string;
  loadId: string;
  form: LoadFormHandle;
  submission: Submission;
  recentLoads: LoadInput[];
  /** Shown above the fields. */
  children?: ReactNode;
}

export function LoadFormLayout({
  title,
  submitLabel,
  loadId,
  form,
  submission,
  recentLoads,
  children,
}: LoadFormLayoutProps): ReactNode {
  const { field: photoField } = useController({ control: form.control, name: 'photoPaths' });
  // With large text, a footer that also held the estimate would leave no room for a field above the keyboard.
  const isCompactLayout = useIsCompactLayout();
  const payPreview = <PayPreview form={form} />;
  const submitButton = <Button label={submitLabel} isBusy={submission.isSubmitting} onPress={submission.submitForm} />;
  return (
    <Screen
      header={<ScreenHeader title={title} isForm />}
      footer={
        <>
          <ErrorBanner error={submission.submitError} />
          {isCompactLayout ? submitButton : <ButtonPair secondary={payPreview} primary={submitButton} />}
        </>
      }
    >
      <FormContent submitCount={submission.submitCount}>
        {children}
        <RouteFields form={form} recentLoads={recentLoads} />
        <BolFields form={form} loadId={loadId} />
        <PhotoField photoPaths={photoField.value} maxCount={MAX_LOAD_PHOTOS} onChange={photoField.onChange} />
        <TripFields form={form} recentLoads={recentLoads} />
        <AccessorialFields form={form} />
        {isCompactLayout && <Card>{payPreview}</Card>}
      </FormContent>
    </Screen>
  );
}
