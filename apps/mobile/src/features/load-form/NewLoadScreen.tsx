import type { Instant } from '@fuel-fleet/domain/calendar';
import type { LoadInput } from '@fuel-fleet/domain/loads';
import History from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner.tsx';
import { SkeletonScreen } from '../../components/SkeletonScreen.tsx';
import { deleteLoadDraft, saveLoadDraft, type LoadDraft } from '../../data/mutations/load-draft.ts';
import { hasBolDetails, useUnsavedLoadDraft } from '../../data/queries/load-draft.ts';
import { useLoads } from '../../data/queries/loads.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Banner } from '../../ui/Banner.tsx';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { createEmptyFormValues } from './load-form-schema.ts';
import { LoadFormLayout, RECENT_LOAD_COUNT } from './LoadFormLayout.tsx';
import { RecentRoutes } from './RouteFields.tsx';
import { useLoadForm } from './use-load-form.ts';

interface NewLoadFormProps {
  restoredDraft: LoadDraft | null;
  recentLoads: LoadInput[];
  onStartOver: () => void;
}

/** A form that was abandoned after choosing a route must not backdate the next load, perhaps into another pay week. */
function refreshDraftTime(draft: LoadDraft, now: Instant): LoadDraft {
  return hasBolDetails(draft.values) ? draft : { ...draft, values: { ...draft.values, loadedAt: now } };
}

function NewLoadForm({ restoredDraft, recentLoads, onStartOver }: NewLoadFormProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock, drafts, userId } = useAccount();
  const { trucks } = useReferenceData();
  const [{ loadId, values: defaultValues }] = useState(() =>
    restoredDraft === null
      ? { loadId: generateUuid(), values: createEmptyFormValues(userId, trucks, recentLoads, clock.getNow()) }
      : refreshDraftTime(restoredDraft, clock.getNow()),
  );
  const [draftError, setDraftError] = useState<unknown>();
  const isDraftStale = draftError !== undefined;
  const { form, submission } = useLoadForm({ loadId, defaultValues, isNew: true, isDraftStale });

  // Every change is written at once, because Android can kill the app while the camera is open.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          saveLoadDraft(drafts, { loadId, values }).then(() => setDraftError(undefined), setDraftError);
        },
      }),
    [drafts, form, loadId],
  );

  return (
    <LoadFormLayout
      title={t('loads.newLoad')}
      submitLabel={t('loads.form.save')}
      loadId={loadId}
      form={form}
      submission={{ ...submission, submitError: submission.submitError ?? draftError }}
      recentLoads={recentLoads}
    >
      <ReadOnlyBanner />
      {restoredDraft && (
        <Banner
          tone="info"
          icon={History}
          title={t('loads.form.draftRestored')}
          message={formatter.formatDateTime(defaultValues.loadedAt)}
          actionLabel={t('loads.form.startOver')}
          onPress={onStartOver}
        />
      )}
      <RecentRoutes form={form} recentLoads={recentLoads} />
    </LoadFormLayout>
  );
}

export function NewLoadScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const recentLoads = useLoads({ limit: RECENT_LOAD_COUNT });
  const draft = useUnsavedLoadDraft();
  const [isDraftDiscarded, setIsDraftDiscarded] = useState(false);

  async function discardDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('loads.form.startOverTitle'),
      message: t('loads.form.startOverMessage'),
      confirmLabel: t('loads.form.startOver'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteLoadDraft(account.drafts);
      setIsDraftDiscarded(true);
    }
  }

  if (draft === undefined || recentLoads === undefined) {
    return <SkeletonScreen title={t('loads.newLoad')} isForm />;
  }
  return (
    <NewLoadForm
      key={String(isDraftDiscarded)}
      restoredDraft={isDraftDiscarded ? null : draft}
      recentLoads={recentLoads}
      onStartOver={() => void discardDraft()}
    />
  );
}
