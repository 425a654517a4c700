import { MAX_PRODUCT_LINES, productSchema } from '@fuel-fleet/domain/loads';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BolColumns } from '../../components/BolColumns.tsx';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { getValidationMessage } from '../../i18n/error-messages.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Banner } from '../../ui/Banner.tsx';
import { TextButton } from '../../ui/Button.tsx';
import { FieldError } from '../../ui/FieldFrame.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { sumTypedLitres, type LoadFormHandle } from './load-form-schema.ts';
import { ProductPicker } from './ProductPicker.tsx';
import { useIsDuplicateBol } from './use-is-duplicate-bol.ts';

/** The longest BOL number that the field fits on a narrow phone with large text. */
const MAX_VISIBLE_BOL_LENGTH = 12;

/** A one-line field scrolls a long number out of view, so its hint, which wraps, repeats the whole number. */
function BolNumberField({ form, bolNumber }: { form: LoadFormHandle; bolNumber: string }): ReactNode {
  const { t } = useTranslation();
  const isLong = bolNumber.length > MAX_VISIBLE_BOL_LENGTH;
  return (
    <FormTextField
      form={form}
      name="bolNumber"
      nextName="productLines.0.litres"
      label={t('loads.bolNumber')}
      hint={isLong ? bolNumber : undefined}
      isFigure={!isLong}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
    />
  );
}

/** Follows the truck and every line as they change, which the validation of a single field does not. */
function useCapacityMessages(form: LoadFormHandle): { hint?: string; error?: string } {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [truckId, productLines] = useWatch({ control: form.control, name: ['truckId', 'productLines'] });
  const truck = useReferenceData().trucks.get(truckId);
  if (truck === undefined) {
    return {};
  }
  const totalLitres = sumTypedLitres(productLines);
  const values = {
    unitNumber: truck.unitNumber,
    total: formatter.formatLitres(totalLitres),
    capacity: formatter.formatLitres(truck.capacityLitres),
  };
  return {
    hint: t(productLines.length > 1 ? 'loads.form.totalOfCapacity' : 'loads.form.truckCapacity', values),
    error: totalLitres > truck.capacityLitres ? t('loads.form.capacityExceeded', values) : undefined,
  };
}

interface LitresFieldProps {
  form: LoadFormHandle;
  lineIndex: number;
  exceedsCapacity: boolean;
  onRemove?: () => void;
}

function LitresField({ form, lineIndex, exceedsCapacity, onRemove }: LitresFieldProps): ReactNode {
  const { t } = useTranslation();
  const errorCode = useFormState({ control: form.control }).errors.productLines?.[lineIndex]?.litres?.message;
  // The capacity message concerns all lines, and appears once at full width.
  const error = errorCode === 'CAPACITY_EXCEEDED' ? undefined : getValidationMessage(t, errorCode);
  const number = lineIndex + 1;
  return (
    <FormTextField
      form={form}
      name={`productLines.${lineIndex}.litres`}
      label={lineIndex === 0 ? t('loads.litres') : t('loads.form.productLitres', { number })}
      isFigure
      inputMode="decimal"
      enterKeyHint="done"
      error={error}
      isInvalid={exceedsCapacity || error !== undefined}
      trailing={
        onRemove && (
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('loads.form.removeProduct', { number })}
            onPress={onRemove}
          />
        )
      }
    />
  );
}

/** What the driver copies from the bill of lading: its number and its product lines. */
export function BolFields({ form, loadId }: { form: LoadFormHandle; loadId: string }): ReactNode {
  const { t } = useTranslation();
  const lines = useFieldArray({ control: form.control, name: 'productLines' });
  const { role } = useAccount();
  const bolNumber = useWatch({ control: form.control, name: 'bolNumber' });
  const isDuplicateBol = useIsDuplicateBol(bolNumber, loadId);
  const capacity = useCapacityMessages(form);
  const exceedsCapacity = capacity.error !== undefined;

  function addProductLine(): void {
    const usedProducts = form.getValues('productLines').map((line) => line.product);
    const product = productSchema.options.find((option) => !usedProducts.includes(option)) ?? 'other';
    lines.append({ product, litres: '' }, { focusName: `productLines.${lines.fields.length}.litres` });
  }

  return (
    <>
      <BolColumns
        bolNumber={bolNumber}
        first={<BolNumberField form={form} bolNumber={bolNumber} />}
        second={<LitresField form={form} lineIndex={0} exceedsCapacity={exceedsCapacity} />}
      />
      <FieldError message={capacity.error} />
      {isDuplicateBol && (
        <Banner
          tone="warning"
          icon={Copy}
          title={t('loads.form.duplicateTitle')}
          message={t(role === 'broker' ? 'approvals.entry.duplicateMessage' : 'loads.form.duplicateMessage')}
        />
      )}
      {lines.fields.map((line, lineIndex) => (
        <Fragment key={line.id}>
          {lineIndex > 0 && (
            <LitresField
              form={form}
              lineIndex={lineIndex}
              exceedsCapacity={exceedsCapacity}
              onRemove={() => lines.remove(lineIndex)}
            />
          )}
          <ProductPicker form={form} lineIndex={lineIndex} />
        </Fragment>
      ))}
      <Row justify="space-between" canWrap style={styles.footer}>
        {lines.fields.length < MAX_PRODUCT_LINES && (
          <TextButton isCompact icon={Plus} label={t('loads.form.addProduct')} onPress={addProductLine} />
        )}
        <Text variant="secondary" color="textSecondary" style={styles.capacityHint}>
          {capacity.hint}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { marginVertical: -SPACING.xs, paddingHorizontal: SPACING.xs, rowGap: 0 },
  capacityHint: { flexShrink: 1 },
});
