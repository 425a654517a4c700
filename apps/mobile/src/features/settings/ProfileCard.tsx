import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { formatEmailAddress } from '../../i18n/format-email-address.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { ColorSchemeContext, useIsCompactLayout } from '../../ui/theme.ts';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const { currentUser, organisation } = useReferenceData();
  return (
    <HeroCard accessible>
      <Row gap="lg">
        {!isCompactLayout && (
          // The dark theme's avatar has almost the colour of this card.
          <ColorSchemeContext value="light">
            <Avatar fullName={currentUser.fullName} size={60} />
          </ColorSchemeContext>
        )}
        <Column gap="xxs" isFlexible>
          <Text variant="figure" color="onHero">
            {currentUser.fullName}
          </Text>
          <Text variant="secondary" weight="medium" color="onHero">
            {joinDetails(t(`common.role.${currentUser.role}`), organisation.name)}
          </Text>
          <Text variant="secondary" color="onHeroSecondary" maxFontSizeMultiplier={1.5}>
            {formatEmailAddress(currentUser.email)}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
