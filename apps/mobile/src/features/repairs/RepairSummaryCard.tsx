import type { RepairRequestRecord } from '@fuel-fleet/domain/repairs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { RepairStatusBadge } from './RepairStatusBadge.tsx';

export function RepairSummaryCard({ request }: { request: RepairRequestRecord }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Column>
        <Row justify="space-between" canWrap>
          <Text variant="figure" role="heading">
            {t('common.unit', { unitNumber: request.unitNumber })}
          </Text>
          <RepairStatusBadge status={request.status} />
        </Row>
        <Text variant="secondary" color="textSecondary">
          {request.plate}
        </Text>
      </Column>
      <Divider />
      <Text selectable>{request.description}</Text>
    </Card>
  );
}
