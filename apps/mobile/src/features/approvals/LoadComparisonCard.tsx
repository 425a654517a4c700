import type { LoadRecord } from '@fuel-fleet/domain/loads';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Photo } from '../../components/photos/Photo.tsx';
import { LOAD_FIELD_NAMES, useLoadFields } from '../../components/use-load-fields.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

/** The columns stay side by side at any font scale, so their text grows less than other text. */
const MAX_FONT_SCALE = 1.4;

function ColumnHeader({ title, load }: { title: string; load: LoadRecord }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { photoPaths } = load;
  const [firstPath] = photoPaths;
  return (
    <Column gap="sm" isFlexible>
      <Text weight="semibold" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </Text>
      {firstPath === undefined ? (
        <Column justify="center" style={styles.photo}>
          <Text variant="secondary" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('approvals.noPhoto')}
          </Text>
        </Column>
      ) : (
        <Touchable
          aria-label={joinDetails(title, t('photos.open', { number: 1 }))}
          onPress={() => navigation.navigate('PhotoViewer', { photoPaths, initialIndex: 0 })}
        >
          <Photo filePath={firstPath} style={styles.photo} />
        </Touchable>
      )}
    </Column>
  );
}

function FieldRow({ label, values }: { label: string; values: [string, string] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDifferent = values[0] !== values[1];
  if (values.every((value) => value === '')) {
    return null;
  }
  return (
    <Column accessible style={[styles.row, isDifferent && styles.differentRow]}>
      <Text variant="badge" color={isDifferent ? 'warning' : 'textSecondary'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {joinDetails(label, isDifferent && t('approvals.comparison.differs'))}
      </Text>
      <Row gap="md" align="flex-start">
        {values.map((value, index) => (
          <Text
            key={index}
            variant="secondary"
            weight={isDifferent ? 'semibold' : 'regular'}
            isFlexible
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {value || t('loads.blankField')}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

/** Two loads side by side, with the fields that differ marked. */
export function LoadComparisonCard({ load, otherLoad }: { load: LoadRecord; otherLoad: LoadRecord }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { users } = useReferenceData();
  const formatLoadFields = useLoadFields();
  const fields = formatLoadFields(load);
  const otherFields = formatLoadFields(otherLoad);
  const getDriverName = ({ driverId }: LoadRecord): string => users.get(driverId)?.fullName ?? t('common.removed');
  return (
    <Card gap="xs" style={styles.card}>
      <Row gap="md" align="flex-start" style={styles.row}>
        <ColumnHeader title={t('approvals.comparison.thisLoad')} load={load} />
        <ColumnHeader title={t('approvals.comparison.otherLoad')} load={otherLoad} />
      </Row>
      <FieldRow
        label={t('approvals.filter.status')}
        values={[t(`loads.status.${load.status}`), t(`loads.status.${otherLoad.status}`)]}
      />
      <FieldRow label={t('common.role.driver')} values={[getDriverName(load), getDriverName(otherLoad)]} />
      {LOAD_FIELD_NAMES.map((name) => (
        <FieldRow key={name} label={t(`loads.${name}`)} values={[fields[name], otherFields[name]]} />
      ))}
      <Button
        variant="secondary"
        isCompact
        label={t('approvals.comparison.openOther')}
        onPress={() => navigation.push('LoadReview', { loadId: otherLoad.id })}
        style={styles.button}
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: SPACING.sm },
  row: { padding: SPACING.sm, borderRadius: RADIUS.badge },
  differentRow: { backgroundColor: colors.warningSoft },
  photo: { aspectRatio: 1.3, borderRadius: RADIUS.field, backgroundColor: colors.surfaceMuted },
  button: { marginTop: SPACING.xs },
}));
