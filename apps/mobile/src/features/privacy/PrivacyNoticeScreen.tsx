import { PRIVACY_NOTICE_VERSION } from '@fuel-fleet/domain/privacy';
import type { PRIVACY_NOTICE } from '@fuel-fleet/domain/privacy.messages';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Truck from 'lucide-react-native/icons/truck';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandButton } from '../../components/use-command-button.ts';
import { useAccountStatus } from '../../data/queries/account-status.ts';
import { AccountContext } from '../../data/session/session-context.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile, type IconComponent } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import { PrivacyHero } from './PrivacyHero.tsx';

type SectionName = keyof typeof PRIVACY_NOTICE.en.sections;

const SECTION_ICONS: Record<SectionName, IconComponent> = {
  collection: ClipboardList,
  purpose: Truck,
  access: Eye,
  location: Globe,
  retention: Clock,
  choices: SlidersHorizontal,
  contact: Mail,
};

function NoticeLayout({ footer }: { footer?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  return (
    <Screen header={<ScreenHeader title={t('privacy.notice.title')} />} footer={footer}>
      <ScrollContent>
        <PrivacyHero />
        {(Object.keys(SECTION_ICONS) as SectionName[]).map((name) => (
          <Card key={name}>
            <Row gap="md">
              {!isCompactLayout && <IconTile icon={SECTION_ICONS[name]} size={36} />}
              <Text variant="section" role="heading" isFlexible>
                {t(`privacy.notice.sections.${name}.title`)}
              </Text>
            </Row>
            <Text color="textSecondary" selectable>
              {t(`privacy.notice.sections.${name}.body`)}
            </Text>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

function MemberNotice(): ReactNode {
  const { t } = useTranslation();
  const { needsConsent } = useAccountStatus();
  const body = { privacyNoticeVersion: PRIVACY_NOTICE_VERSION };
  const buttonProps = useCommandButton({
    sendCommand: (api) => api.sendRequest('POST', '/account/consent', { body }),
    successMessage: t('privacy.consent.recorded'),
  });
  return <NoticeLayout footer={needsConsent && <Button label={t('privacy.consent.agree')} {...buttonProps} />} />;
}

export function PrivacyNoticeScreen(): ReactNode {
  return useContext(AccountContext) ? <MemberNotice /> : <NoticeLayout />;
}
