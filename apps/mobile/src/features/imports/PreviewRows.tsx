import type { ImportField, ImportPreviewRow, ImportRowError, ImportValues } from '@fuel-fleet/domain/imports';
import { rateBasisSchema } from '@fuel-fleet/domain/rates';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RateChangeFigure, type RateAmount } from '../../components/RateChangeFigure.tsx';
import { getValidationMessage } from '../../i18n/error-messages.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails, type Formatter } from '../../i18n/formatter.ts';
import { ListRow } from '../../ui/ListRow.tsx';

/** The fields that an update can change, other than a rate's amount. */
const UPDATABLE_FIELDS: ImportField[] = [
  'address',
  'company',
  'zone',
  'contactEmail',
  'plate',
  'capacityLitres',
  'active',
  'adjustments',
];

function findRateAmount({ basis, amount }: ImportValues = {}): RateAmount | undefined {
  return amount === undefined ? undefined : { basis: rateBasisSchema.parse(basis), amount };
}

function formatFieldValue(t: TFunction, formatter: Formatter, field: ImportField, value: string | undefined): string {
  if (!value) {
    return t('imports.preview.none');
  }
  if (field === 'active') {
    return t(value === 'no' ? 'imports.preview.no' : 'imports.preview.yes');
  }
  return field === 'capacityLitres' ? formatter.formatLitres(Number(value)) : value;
}

function listChangeLines(
  t: TFunction,
  formatter: Formatter,
  values: ImportValues,
  previousValues: ImportValues,
): string[] {
  return UPDATABLE_FIELDS.filter((field) => values[field] !== previousValues[field]).map((field) =>
    t('imports.preview.change', {
      field: t(`imports.field.${field}`),
      previous: formatFieldValue(t, formatter, field, previousValues[field]),
      value: formatFieldValue(t, formatter, field, values[field]),
    }),
  );
}

export function ChangedRow({ row: { rowNumber, values, previousValues } }: { row: ImportPreviewRow }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name, unitNumber, terminal, station, capacityLitres, effectiveFrom } = values;
  const rate = findRateAmount(values);
  const recordName = rate === undefined ? name : t('common.route', { terminal, station });
  const location = joinDetails(
    t('imports.row', { number: rowNumber }),
    values.city,
    effectiveFrom && t('imports.preview.from', { date: formatter.formatDate(effectiveFrom) }),
  );
  const details = [
    values.address,
    values.company,
    values.zone,
    values.contactEmail,
    values.plate,
    capacityLitres && formatter.formatLitres(Number(capacityLitres)),
    values.adjustments,
    values.active === 'no' && t('fleet.archived'),
  ];
  return (
    <ListRow
      title={recordName ?? t('common.unit', { unitNumber })}
      subtitle={
        previousValues === undefined
          ? joinDetails(location, ...details)
          : [location, ...listChangeLines(t, formatter, values, previousValues)].join('\n')
      }
      trailing={rate && <RateChangeFigure rate={rate} previous={findRateAmount(previousValues)} />}
    />
  );
}

export function describeRowError(t: TFunction, error: ImportRowError): { location: string; cause: string | undefined } {
  const { rowNumber, field, value, code, otherRowNumber } = error;
  const column = error.column ?? (field && t(`imports.field.${field}`));
  const cell = value === '' || value === column ? column : t('imports.preview.cell', { column, value });
  return {
    location: joinDetails(t('imports.row', { number: rowNumber }), cell),
    cause:
      otherRowNumber === undefined
        ? getValidationMessage(t, code)
        : t('imports.preview.conflict', { number: otherRowNumber }),
  };
}

export function RefusedRow({ error }: { error: ImportRowError }): ReactNode {
  const { t } = useTranslation();
  const { location, cause } = describeRowError(t, error);
  return <ListRow title={location} color="danger" subtitle={cause} />;
}
