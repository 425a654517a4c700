import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import type { RouteProps } from '../../../routes/routes.ts';
import { MissingRecordScreen } from '../MissingRecordScreen.tsx';
import { CompanyForm } from './CompanyForm.tsx';
import { StationForm } from './StationForm.tsx';
import { TerminalForm } from './TerminalForm.tsx';
import { TruckForm } from './TruckForm.tsx';
import { ZoneForm } from './ZoneForm.tsx';

export function FleetRecordFormScreen({ route }: RouteProps<'FleetRecordForm'>): ReactNode {
  const { type, recordId, previousRecordId } = route.params;
  const { t } = useTranslation();
  const { zones, companies, trucks, terminals, stations } = useReferenceData();

  function renderForm<Item>(
    Form: (props: { record?: Item; previousRecord?: Item }) => ReactNode,
    records: Map<string, Item>,
  ): ReactNode {
    if (recordId === undefined) {
      return <Form previousRecord={records.get(previousRecordId ?? '')} />;
    }
    const record = records.get(recordId);
    return record ? <Form record={record} /> : <MissingRecordScreen title={t(`fleet.record.editTitle.${type}`)} />;
  }

  switch (type) {
    case 'zone':
      return renderForm(ZoneForm, zones);
    case 'company':
      return renderForm(CompanyForm, companies);
    case 'truck':
      return renderForm(TruckForm, trucks);
    case 'terminal':
      return renderForm(TerminalForm, terminals);
    case 'station':
      return renderForm(StationForm, stations);
  }
}
