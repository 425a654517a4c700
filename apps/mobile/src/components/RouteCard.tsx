import type { Route } from '@fuel-fleet/domain/rates';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReferenceData } from '../data/queries/reference-data.ts';
import { FieldError } from '../ui/FieldFrame.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { Text } from '../ui/Text.tsx';
import { createStyles, useIsCompactLayout } from '../ui/theme.ts';
import { RADIUS, SPACING } from '../ui/tokens.ts';
import { Touchable } from '../ui/Touchable.tsx';

export type RouteStop = 'terminal' | 'station';

interface RouteCardProps {
  /** An empty id is a stop that has not been chosen. */
  route: Route;
  errors?: Partial<Record<RouteStop, string>>;
  onPressStop?: (stop: RouteStop) => void;
}

function StopRow({ stop, route, errors, onPressStop }: RouteCardProps & { stop: RouteStop }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const { terminals, stations } = useReferenceData();
  const station = stations.get(route.stationId);
  const isTerminal = stop === 'terminal';
  const name = isTerminal ? terminals.get(route.terminalId)?.name : station && `${station.name}, ${station.city}`;
  const placeholder = route[`${stop}Id`] === '' ? t(`loads.choose.${stop}`) : t('common.removed');

  const content = (
    <Row gap={isCompactLayout ? 'sm' : 'lg'} style={[styles.stop, isCompactLayout && styles.compactStop]}>
      <Column align="center" style={styles.rail}>
        <View style={[styles.railLine, !isTerminal && styles.visibleLine]} />
        <View style={[styles.marker, isTerminal ? styles.terminalMarker : styles.stationMarker]} />
        <View style={[styles.railLine, isTerminal && styles.visibleLine]} />
      </Column>
      <Column isFlexible style={styles.labels}>
        <Text variant="secondary" color="textSecondary">
          {t(`loads.${stop}`)}
        </Text>
        <Text weight="semibold" color={name === undefined ? 'placeholder' : 'text'}>
          {name ?? placeholder}
        </Text>
        <FieldError message={errors?.[stop]} fieldLabel={t(`loads.${stop}`)} />
      </Column>
      {onPressStop && <Icon icon={ChevronRight} />}
    </Row>
  );
  return onPressStop ? <Touchable onPress={() => onPressStop(stop)}>{content}</Touchable> : content;
}

export function RouteCard(props: RouteCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <StopRow {...props} stop="terminal" />
      <StopRow {...props} stop="station" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
  stop: { paddingLeft: 19, paddingRight: SPACING.lg },
  compactStop: { paddingRight: SPACING.sm },
  labels: { paddingVertical: SPACING.md },
  rail: { alignSelf: 'stretch', gap: SPACING.xs },
  railLine: { flex: 1, width: 2 },
  visibleLine: { backgroundColor: colors.border },
  marker: { width: 14, height: 14 },
  terminalMarker: { borderRadius: RADIUS.pill, borderWidth: 3, borderColor: colors.primary },
  stationMarker: { borderRadius: 3, backgroundColor: colors.primary },
}));
