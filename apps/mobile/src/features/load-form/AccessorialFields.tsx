import { MAX_ACCESSORIALS } from '@fuel-fleet/domain/accessorials';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import type { AccessorialFormValues } from '../../data/mutations/load-draft.ts';
import { Chip } from '../../ui/Chip.tsx';
import { FieldFrame } from '../../ui/FieldFrame.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Row } from '../../ui/layout.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import type { LoadFormHandle } from './load-form-schema.ts';

const EMPTY_CLAIMS: AccessorialFormValues[] = [
  { kind: 'wait_time', minutes: '' },
  { kind: 'split_drop' },
  { kind: 'other', description: '' },
];

interface ClaimFieldProps {
  form: LoadFormHandle;
  index: number;
  kind: AccessorialFormValues['kind'];
  onRemove: () => void;
}

function ClaimField({ form, index, kind, onRemove }: ClaimFieldProps): ReactNode {
  const { t } = useTranslation();
  const kindLabel = t(`loads.extras.kind.${kind}`);
  const removeButton = (
    <IconButton
      icon={X}
      color="textSecondary"
      label={t('loads.extras.remove', { claim: kindLabel })}
      onPress={onRemove}
    />
  );
  switch (kind) {
    case 'wait_time':
      return (
        <FormTextField
          form={form}
          name={`accessorials.${index}.minutes`}
          label={t('loads.extras.minutes')}
          inputMode="numeric"
          enterKeyHint="done"
          trailing={removeButton}
        />
      );
    case 'split_drop':
      return (
        <FieldFrame label={kindLabel} trailing={removeButton}>
          <Text variant="section" weight="medium">
            {t('loads.extras.oneMoreStop')}
          </Text>
        </FieldFrame>
      );
    case 'other':
      return (
        <FormTextField
          form={form}
          name={`accessorials.${index}.description`}
          label={t('loads.extras.description')}
          placeholder={t('loads.extras.descriptionPlaceholder')}
          enterKeyHint="done"
          trailing={removeButton}
        />
      );
  }
}

export function AccessorialFields({ form }: { form: LoadFormHandle }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'accessorials' });
  // The free minutes apply to each wait time claim, so a second one would be underpaid.
  const hasWaitTime = fields.some((claim) => claim.kind === 'wait_time');
  const availableClaims = EMPTY_CLAIMS.filter((claim) => claim.kind !== 'wait_time' || !hasWaitTime);
  return (
    <>
      <SectionHeader title={t('loads.accessorials')} detail={t('loads.extras.pricedAtApproval')} />
      {fields.map((claim, index) => (
        <ClaimField key={claim.id} form={form} index={index} kind={claim.kind} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_ACCESSORIALS && (
        <Row canWrap>
          {availableClaims.map((claim) => (
            <Chip
              key={claim.kind}
              icon={Plus}
              label={t(`loads.extras.kind.${claim.kind}`)}
              onPress={() => append(claim)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
