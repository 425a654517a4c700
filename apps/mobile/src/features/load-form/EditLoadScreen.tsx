import CircleX from 'lucide-react-native/icons/circle-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadGate } from '../../components/LoadGate.tsx';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner.tsx';
import { useLoads, type LoadView } from '../../data/queries/loads.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { toLoadFormValues } from './load-form-schema.ts';
import { LoadFormLayout, RECENT_LOAD_COUNT } from './LoadFormLayout.tsx';
import { useLoadForm } from './use-load-form.ts';

function EditLoadForm({ load }: { load: LoadView }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const recentLoads = useLoads({ limit: RECENT_LOAD_COUNT }) ?? [];
  const [defaultValues] = useState(() => toLoadFormValues(load, formatter));
  const { form, submission } = useLoadForm({ loadId: load.id, defaultValues, isNew: false });
  const isRejected = load.status === 'rejected';
  return (
    <LoadFormLayout
      title={t('loads.form.editTitle')}
      submitLabel={t(isRejected ? 'loads.form.resubmit' : 'loads.form.save')}
      loadId={load.id}
      form={form}
      submission={submission}
      recentLoads={recentLoads}
    >
      <ReadOnlyBanner />
      {isRejected && (
        <Banner
          tone="danger"
          icon={CircleX}
          title={t('loads.detail.rejected')}
          message={load.rejectReason ?? undefined}
        />
      )}
    </LoadFormLayout>
  );
}

export function EditLoadScreen({ route }: RouteProps<'EditLoad'>): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadGate
      loadId={route.params.loadId}
      title={t('loads.form.editTitle')}
      renderScreen={(load) => <EditLoadForm load={load} />}
    />
  );
}
