import type { UserRecord } from '@fuel-fleet/domain/users';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusBanner } from '../../../components/StatusBanner.tsx';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { useAppNavigation, type RouteProps } from '../../../routes/routes.ts';
import { ActionTile } from '../../../ui/ActionTile.tsx';
import { Avatar } from '../../../ui/Avatar.tsx';
import { Banner } from '../../../ui/Banner.tsx';
import { ListCard } from '../../../ui/Card.tsx';
import { HeroCard } from '../../../ui/HeroCard.tsx';
import { Column, EqualColumns, Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../../ui/ScrollContent.tsx';
import { SkeletonBlock } from '../../../ui/Skeleton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles, useIsCompactLayout } from '../../../ui/theme.ts';
import { RADIUS } from '../../../ui/tokens.ts';
import { MissingRecordScreen } from '../MissingRecordScreen.tsx';
import { formatZoneNames } from '../record-names.ts';
import { DriverTaxSection } from '../tax/DriverTaxSection.tsx';
import { DeactivateButton, ReactivateButton } from './ActivationButtons.tsx';
import { useLastSyncText } from './use-last-sync-text.ts';

function MemberCard({ member }: { member: UserRecord }): ReactNode {
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  return (
    <HeroCard>
      <Row gap="lg">
        {!isCompactLayout && (
          <View style={styles.avatarRing}>
            <Avatar fullName={member.fullName} size={60} />
          </View>
        )}
        <Column isFlexible>
          <Text variant="figure" color="onHero" role="heading">
            {member.fullName}
          </Text>
          {!member.isErased && (
            <Text variant="secondary" color="onHeroSecondary" maxFontSizeMultiplier={1.5} selectable>
              {member.email}
            </Text>
          )}
        </Column>
      </Row>
    </HeroCard>
  );
}

function MemberProfile({ member }: { member: UserRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentUser, zones } = useReferenceData();
  const lastSyncText = useLastSyncText(member.id);
  const params = { userId: member.id };
  const isDriver = member.role === 'driver';
  const isActiveColleague = member.active && member.id !== currentUser.id;

  return (
    <Screen header={<ScreenHeader title={t(`common.role.${member.role}`)} />}>
      <ScrollContent>
        <StatusBanner />
        <MemberCard member={member} />
        {!member.active && (
          <Banner
            tone="warning"
            icon={UserX}
            title={t(member.isErased ? 'privacy.deletion.erasedMemberTitle' : 'fleet.deactivated')}
            message={t(member.isErased ? 'privacy.deletion.erasedMemberMessage' : 'fleet.member.deactivatedNotice')}
          />
        )}
        <EqualColumns>
          {isActiveColleague && (
            <ActionTile
              icon={MessageCircle}
              label={t('fleet.member.message')}
              onPress={() => navigation.navigate('Conversation', params)}
            />
          )}
          {isDriver && (
            <ActionTile
              icon={IdCard}
              label={t('tabs.Documents')}
              onPress={() => navigation.navigate('OwnerDocuments', params)}
            />
          )}
          {!member.isErased && (
            <ActionTile
              icon={Pencil}
              label={t('fleet.member.edit')}
              onPress={() => navigation.navigate('MemberForm', params)}
            />
          )}
        </EqualColumns>
        {!member.isErased && (
          <ListCard>
            <ListRow icon={Phone} title={t('fleet.member.phone')} value={member.phone ?? t('fleet.member.noPhone')} />
            <ListRow icon={MapPin} title={t('fleet.member.zones')} value={formatZoneNames(t, zones, member.zoneIds)} />
            <ListRow
              icon={RefreshCw}
              title={t('fleet.member.lastSynced')}
              value={lastSyncText}
              trailing={lastSyncText === undefined && <SkeletonBlock width={110} />}
            />
          </ListCard>
        )}
        {isDriver && <DriverTaxSection driverId={member.id} />}
        {isActiveColleague && lastSyncText !== undefined && (
          <DeactivateButton member={member} lastSyncText={lastSyncText} />
        )}
        {!member.active && !member.isErased && <ReactivateButton member={member} />}
      </ScrollContent>
    </Screen>
  );
}

export function MemberScreen({ route }: RouteProps<'Member'>): ReactNode {
  const { t } = useTranslation();
  const member = useReferenceData().users.get(route.params.userId);
  return member ? <MemberProfile member={member} /> : <MissingRecordScreen title={t('fleet.member.title')} />;
}

const useStyles = createStyles((colors) => ({
  avatarRing: { borderRadius: RADIUS.pill, borderWidth: 2, borderColor: colors.heroMuted },
}));
