import { MAX_RATE_ADJUSTMENTS, type RateAdjustment } from '@fuel-fleet/domain/rates';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { EqualColumns, Row } from '../../ui/layout.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';
import type { RateFormHandle } from './rate-form-schema.ts';

export function RateAdjustmentFields({ form }: { form: RateFormHandle }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'adjustments' });
  // A button has no icon in the compact layout, so its label must say that it adds a line.
  const buttonLabelKey = useIsCompactLayout() ? 'newLine' : 'label';

  function appendAdjustment(kind: RateAdjustment['kind']): void {
    append({ label: '', amount: '', kind }, { focusName: `adjustments.${fields.length}.label` });
  }

  return (
    <>
      {fields.map(({ id, kind }, index) => (
        <EqualColumns key={id}>
          <FormTextField
            form={form}
            name={`adjustments.${index}.label`}
            nextName={`adjustments.${index}.amount`}
            label={t(`fleet.rates.${kind}.label`)}
            aria-label={t(`fleet.rates.${kind}.labelField`, { number: index + 1 })}
            placeholder={t(`fleet.rates.${kind}.placeholder`)}
          />
          <FormTextField
            form={form}
            name={`adjustments.${index}.amount`}
            label={t(`fleet.rates.${kind}.amount`)}
            aria-label={t(`fleet.rates.${kind}.amountField`, { number: index + 1 })}
            inputMode="decimal"
            trailing={
              <View style={styles.removeButton}>
                <IconButton
                  icon={X}
                  color="textSecondary"
                  label={t('fleet.rates.removeAdjustment', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              </View>
            }
          />
        </EqualColumns>
      ))}
      {fields.length < MAX_RATE_ADJUSTMENTS && (
        <Row canWrap>
          <Button
            isCompact
            variant="secondary"
            icon={Plus}
            label={t(`fleet.rates.addon.${buttonLabelKey}`)}
            onPress={() => appendAdjustment('addon')}
            style={styles.button}
          />
          <Button
            isCompact
            variant="secondary"
            icon={Minus}
            label={t(`fleet.rates.deduction.${buttonLabelKey}`)}
            onPress={() => appendAdjustment('deduction')}
            style={styles.button}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  removeButton: { marginRight: -SPACING.md },
});
