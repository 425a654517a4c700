import { isNegativeAmount, type Money } from '@fuel-fleet/domain/money';
import type { ReactNode } from 'react';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { HeroCard, HeroFigure } from '../../ui/HeroCard.tsx';
import { Row } from '../../ui/layout.tsx';

interface TotalsHeroProps {
  label: string;
  total: Money;
  parts: { label: string; amount: Money; isSigned?: boolean }[];
}

export function TotalsHero({ label, total, parts }: TotalsHeroProps): ReactNode {
  const formatter = useFormatter();
  return (
    <HeroCard>
      <HeroFigure
        size="display"
        label={label}
        value={formatter.formatMoney(total)}
        isNegative={isNegativeAmount(total)}
      />
      <Row gap="md" justify="space-between" canWrap>
        {parts.map((part) => (
          <HeroFigure
            key={part.label}
            size="body"
            label={part.label}
            value={part.isSigned ? formatter.formatSignedMoney(part.amount) : formatter.formatMoney(part.amount)}
          />
        ))}
      </Row>
    </HeroCard>
  );
}
