import { TRIAL_DAYS } from '@fuel-fleet/domain/organisation';
import { PROVINCE_PRESETS, provinceSchema } from '@fuel-fleet/domain/provinces';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSelectField, FormTextField } from '../../components/forms/FormFields.tsx';
import { SignUpLayout } from './SignUpLayout.tsx';
import { useSignUpForm } from './use-sign-up-form.ts';

export function FleetSignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const signUpForm = useSignUpForm('fleet');
  const { form } = signUpForm;
  const { taxKind, hstRate } = PROVINCE_PRESETS[form.watch('province')];
  return (
    <SignUpLayout
      title={t('accounts.signUp.fleetTitle')}
      message={t('accounts.signUp.fleetMessage', { dayCount: TRIAL_DAYS })}
      submitLabel={t('accounts.signUp.fleetSubmit')}
      signUpForm={signUpForm}
    >
      <FormTextField
        form={form}
        name="organisationName"
        nextName="fullName"
        label={t('accounts.fields.organisationName')}
        textContentType="organizationName"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormSelectField
        form={form}
        name="province"
        label={t('accounts.fields.province')}
        hint={t('accounts.fields.provinceHint', { tax: t(`common.taxKind.${taxKind}`), rate: Number(hstRate) })}
        options={provinceSchema.options.map((value) => ({ value, label: t(`common.provinces.${value}`) }))}
      />
    </SignUpLayout>
  );
}
