import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReferenceData } from '../data/queries/reference-data.ts';
import { useAppNavigation } from '../routes/routes.ts';
import { Avatar } from '../ui/Avatar.tsx';
import { Row } from '../ui/layout.tsx';
import { Text } from '../ui/Text.tsx';
import { SPACING } from '../ui/tokens.ts';
import { Touchable } from '../ui/Touchable.tsx';
import { AlertBell } from './AlertBell.tsx';

export function TabHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentUser } = useReferenceData();
  return (
    <Row style={styles.header}>
      <Text variant="title" role="heading" isFlexible>
        {title}
      </Text>
      {action}
      {currentUser.role !== 'broker' && <AlertBell />}
      <Touchable aria-label={t('common.settings')} hitSlop={SPACING.xs} onPress={() => navigation.navigate('Settings')}>
        <Avatar fullName={currentUser.fullName} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
