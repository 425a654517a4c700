import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../routes/routes.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { HeroCard, HeroFigure } from '../../ui/HeroCard.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS } from '../../ui/tokens.ts';
import type { SetupStep } from './use-setup-steps.ts';

function StepRow({ name, isDone, waitingMessage, openScreen }: SetupStep): ReactNode {
  const { t } = useTranslation();
  const title = t(`dashboard.setup.${name}.title`);
  if (isDone) {
    return (
      <ListRow
        leading={<Icon icon={CircleCheck} color="success" size={24} />}
        title={title}
        color="textSecondary"
        trailing={<Badge tone="success" label={t('common.done')} />}
        onPress={openScreen}
      />
    );
  }
  return (
    <ListRow
      leading={
        waitingMessage === undefined ? (
          <Icon icon={Circle} color="productOther" size={24} />
        ) : (
          <Icon icon={Clock} color="info" size={24} />
        )
      }
      title={title}
      subtitle={waitingMessage ?? t(`dashboard.setup.${name}.detail`)}
      onPress={openScreen}
    />
  );
}

export function SetupChecklist({ steps }: { steps: SetupStep[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openSteps = steps.filter((step) => !step.isDone);
  const doneSteps = steps.filter((step) => step.isDone);
  const doneCount = doneSteps.length;
  return (
    <>
      <HeroCard>
        <HeroFigure
          label={t('dashboard.setup.progress', { doneCount, stepCount: steps.length })}
          value={t('dashboard.setup.title')}
        />
        <Row gap="xs" aria-hidden>
          {steps.map((step, index) => (
            <View key={step.name} style={[styles.segment, index < doneCount && styles.doneSegment]} />
          ))}
        </Row>
        <Button
          variant="onHero"
          isCompact
          icon={FileSpreadsheet}
          label={t('dashboard.setup.import')}
          onPress={() => navigation.navigate('Import')}
        />
      </HeroCard>
      <ListCard>
        {[...openSteps, ...doneSteps].map((step) => (
          <StepRow key={step.name} {...step} />
        ))}
      </ListCard>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.heroMuted },
  doneSegment: { backgroundColor: colors.onHeroSuccess },
}));
