import { indexById } from '@fuel-fleet/domain/collections';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation, useUnsavedChangesGuard } from '../../components/forms/use-unsaved-changes-guard.ts';
import { LoadGate } from '../../components/LoadGate.tsx';
import { useFileUri } from '../../components/photos/use-file-uri.ts';
import { useLoads, type LoadView } from '../../data/queries/loads.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { TextButton } from '../../ui/Button.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { DecidedReview } from './DecidedReview.tsx';
import { PendingReview } from './PendingReview.tsx';

/** The second tap of a double tap must not approve the next load unseen. */
const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Downloads a photo before it is shown. */
function PhotoPrefetch({ filePath }: { filePath: string }): ReactNode {
  useFileUri(filePath, 'original');
  return null;
}

/** Returns the first of `loadIds` that still awaits a decision. */
function useFirstPendingLoad(loadIds: string[]): LoadView | undefined {
  const pendingLoads = indexById(useLoads({ status: 'submitted' }) ?? []);
  return loadIds.map((id) => pendingLoads.get(id)).find((load) => load !== undefined);
}

export function LoadReviewScreen({ route, navigation }: RouteProps<'LoadReview'>): ReactNode {
  const { loadId, queueIds = [loadId] } = route.params;
  const { t } = useTranslation();
  const queueIndex = queueIds.indexOf(loadId);
  const nextLoad = useFirstPendingLoad(queueIds.slice(queueIndex + 1));
  const nextPhotoPath = nextLoad?.photoPaths[0];
  const [isApprovalPaused, setIsApprovalPaused] = useState(false);
  const [hasUnsavedPrices, setHasUnsavedPrices] = useState(false);
  const markSaved = useUnsavedChangesGuard(hasUnsavedPrices);
  const confirmDiscard = useDiscardConfirmation();

  useEffect(() => {
    if (!isApprovalPaused) {
      return undefined;
    }
    const timer = setTimeout(() => setIsApprovalPaused(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isApprovalPaused]);

  function advanceQueue(): void {
    // The broker can leave the screen while a decision is in flight.
    if (!navigation.isFocused()) {
      return;
    }
    if (nextLoad === undefined) {
      markSaved();
      navigation.goBack();
    } else {
      navigation.setParams({ loadId: nextLoad.id });
    }
  }

  function completeDecision(): void {
    setIsApprovalPaused(true);
    advanceQueue();
  }

  async function skipLoad(): Promise<void> {
    if (!hasUnsavedPrices || (await confirmDiscard())) {
      advanceQueue();
    }
  }

  const position = { number: queueIndex + 1, total: queueIds.length };
  const title = queueIds.length > 1 ? t('approvals.review.titleWithPosition', position) : t('approvals.review.title');
  const skipButton = nextLoad && <TextButton label={t('approvals.review.skip')} onPress={() => void skipLoad()} />;
  const header = <ScreenHeader title={title} action={skipButton} />;

  function renderReview(load: LoadView): ReactNode {
    if (load.status !== 'submitted') {
      return <DecidedReview load={load} header={header} />;
    }
    // Typed prices belong to the claims that were on screen, so an edit of the claims starts a new form.
    const formKey = JSON.stringify([load.id, load.accessorials]);
    return (
      <PendingReview
        key={formKey}
        load={load}
        header={header}
        isApprovalPaused={isApprovalPaused}
        onDirtyChange={setHasUnsavedPrices}
        onDecided={completeDecision}
      />
    );
  }

  return (
    <>
      <LoadGate loadId={loadId} title={title} headerAction={skipButton} renderScreen={renderReview} />
      {nextPhotoPath && <PhotoPrefetch filePath={nextPhotoPath} />}
    </>
  );
}
