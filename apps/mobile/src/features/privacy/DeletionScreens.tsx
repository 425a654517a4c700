import { nameSchema } from '@fuel-fleet/domain/fields';
import { matchesOrganisationName } from '@fuel-fleet/domain/privacy';
import type { DeletionKind } from '@fuel-fleet/domain/privacy.messages';
import { isLastBroker } from '@fuel-fleet/domain/users';
import Building from 'lucide-react-native/icons/building';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { hiddenFieldSchema } from '../../components/forms/hidden-field-schema.ts';
import { useSubmittableForm } from '../../components/forms/use-submittable-form.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useUnsentItemCount } from '../../data/queries/sync-status.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { DeletionEffects } from './DeletionEffects.tsx';
import { OrganisationExportCard, PersonalExportRow } from './ExportCards.tsx';
import { IdentityFields } from './IdentityFields.tsx';
import { useDeletion } from './use-deletion.ts';
import { EMPTY_IDENTITY_VALUES, useIdentityCheck } from './use-identity-check.ts';

function DeletionForm({ kind, children }: { kind: DeletionKind; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { name } = useReferenceData().organisation;
  const identityCheck = useIdentityCheck();
  const typedNameSchema = nameSchema.refine(
    (text) => matchesOrganisationName(text, name),
    'ORGANISATION_NAME_MISMATCH',
  );
  const { form, submission } = useSubmittableForm({
    schema: z.object({
      organisationName: kind === 'organisation' ? typedNameSchema : hiddenFieldSchema,
      ...identityCheck.fieldSchemas,
    }),
    defaultValues: { organisationName: '', ...EMPTY_IDENTITY_VALUES },
    submitValues: useDeletion(kind),
    guardsUnsavedChanges: false,
  });
  return (
    <FormScreen
      title={t(`privacy.deletion.${kind}.title`)}
      submitLabel={t(`privacy.deletion.${kind}.submit`)}
      submitVariant="danger"
      submission={submission}
      worksReadOnly
    >
      {children}
      {kind === 'organisation' && (
        <>
          <SectionHeader title={t('privacy.deletion.organisationNamePrompt', { name })} />
          <FormTextField
            form={form}
            name="organisationName"
            nextName={identityCheck.method}
            label={t('accounts.fields.organisationName')}
            autoComplete="off"
            autoCorrect={false}
          />
        </>
      )}
      <IdentityFields form={form} identityCheck={identityCheck} submitForm={submission.submitForm} />
    </FormScreen>
  );
}

export function DeleteOrganisationScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DeletionForm kind="organisation">
      <DeletionEffects kind="organisation" />
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t('privacy.deletion.retentionTitle')}
        message={t('privacy.deletion.retentionMessage')}
      />
      <OrganisationExportCard />
    </DeletionForm>
  );
}

export function DeleteAccountScreen({ navigation }: RouteProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const { currentUser, users, organisation } = useReferenceData();
  const unsentCount = useUnsentItemCount() ?? 0;

  if (isLastBroker(currentUser, [...users.values()])) {
    return (
      <Screen header={<ScreenHeader title={t('privacy.deletion.account.title')} isForm />}>
        <ScrollContent>
          <EmptyState
            icon={Building}
            tone="warning"
            title={t('privacy.deletion.lastBrokerTitle')}
            message={t('privacy.deletion.lastBrokerMessage', { name: organisation.name })}
          >
            <Button
              label={t('privacy.deletion.inviteBroker')}
              onPress={() => navigation.navigate('Invite', { role: 'broker' })}
            />
            <Button
              variant="danger"
              label={t('privacy.deletion.deleteBoth')}
              onPress={() => navigation.replace('DeleteOrganisation')}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <DeletionForm kind="account">
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon={CloudAlert}
          title={t('accounts.signOut.unsentTitle', { count: unsentCount })}
          message={t('privacy.deletion.unsentMessage')}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
      <DeletionEffects kind="account" />
      <ListCard>
        <PersonalExportRow />
      </ListCard>
    </DeletionForm>
  );
}
