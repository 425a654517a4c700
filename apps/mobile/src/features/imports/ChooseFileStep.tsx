import {
  IMPORT_FIELDS,
  isRateImportKind,
  MAX_IMPORT_BYTES,
  type ImportField,
  type ImportKind,
} from '@fuel-fleet/domain/imports';
import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorState.tsx';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useListExport } from '../../components/use-list-export.ts';
import { ApiError } from '../../data/api/api-error.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { useServices } from '../../services/services-context.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card, ListCard } from '../../ui/Card.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Icon, IconTile } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import type { Tone } from '../../ui/tokens.ts';
import { ImportStepScreen } from './ImportStepScreen.tsx';

function FieldBadges({ title, fields, tone }: { title: string; fields: ImportField[]; tone?: Tone }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Text weight="semibold">{title}</Text>
      <Row canWrap>
        {fields.map((field) => (
          <Badge key={field} tone={tone} label={t(`imports.field.${field}`)} />
        ))}
      </Row>
    </Column>
  );
}

function MissingSitesBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { terminals, stations } = useReferenceData();
  if (terminals.size > 0 && stations.size > 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('imports.start.sitesFirst')}
      message={t('imports.start.sitesFirstMessage')}
      onPress={() => navigation.push('Import', { kind: terminals.size === 0 ? 'terminals' : 'stations' })}
    />
  );
}

export function ChooseFileStep({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { documentPicker } = useServices();
  const { exportList, isExporting } = useListExport(kind);
  const fileChoice = useMutation({
    async mutationFn() {
      const file = await documentPicker.pickDocument('spreadsheet');
      if (file === undefined) {
        return;
      }
      if ((file.sizeBytes ?? 0) > MAX_IMPORT_BYTES) {
        throw new ApiError(413, 'IMPORT_FILE_TOO_LARGE', `sizeBytes=${file.sizeBytes} exceeds ${MAX_IMPORT_BYTES}`);
      }
      navigation.navigate('ImportMapping', { kind, file });
    },
  });

  return (
    <ImportStepScreen
      title={t(`imports.kind.${kind}.title`)}
      stepNumber={1}
      footer={
        <>
          <ErrorBanner error={fileChoice.error} />
          <Button
            icon={FileUp}
            label={t('imports.start.chooseFile')}
            isBusy={fileChoice.isPending}
            onPress={fileChoice.mutate}
          />
        </>
      }
    >
      <ScrollContent>
        <StatusBanner offlineMessage={t('imports.offline')} />
        {isRateImportKind(kind) && <MissingSitesBanner />}
        <HeroCard gap="sm">
          <Icon icon={FileSpreadsheet} color="onHeroSuccess" size={32} />
          <Text variant="figure" color="onHero">
            {t('imports.start.heading')}
          </Text>
          <Text color="onHero">{t(`imports.kind.${kind}.note`)}</Text>
          <Text variant="secondary" color="onHeroSecondary">
            {t('imports.start.formats')}
          </Text>
        </HeroCard>
        <Card>
          <FieldBadges
            title={t('imports.start.requiredColumns')}
            fields={IMPORT_FIELDS[kind].required}
            tone="primary"
          />
          <FieldBadges title={t('imports.start.optionalColumns')} fields={IMPORT_FIELDS[kind].optional} />
          <Text variant="secondary" color="textSecondary">
            {t('imports.start.columnsHint')}
          </Text>
        </Card>
        <ListCard>
          <ListRow
            leading={<IconTile icon={Share} />}
            title={t('imports.start.exportTitle')}
            subtitle={t(isExporting ? 'imports.start.exporting' : 'imports.start.exportMessage')}
            onPress={isExporting ? undefined : exportList}
          />
        </ListCard>
      </ScrollContent>
    </ImportStepScreen>
  );
}
