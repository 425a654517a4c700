import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button, TextButton } from '../../ui/Button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { ColorSchemeContext, createStyles, useIsCompactLayout } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';
import { Logo } from './Logo.tsx';
import { TankerIllustration } from './TankerIllustration.tsx';

/** The narrowest screen on which each sentence of the title fits on one line at the display size. */
const MIN_FULL_SIZE_WIDTH = 375;
/** The shortest screen that shows every button below the full-size logo and title. */
const MIN_FULL_SIZE_HEIGHT = 760;
/** Keeps the messages smaller than the title, and the buttons on a small screen. */
const MAX_MESSAGE_FONT_SCALE = 1.4;

function WelcomeContent(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFullSize = width >= MIN_FULL_SIZE_WIDTH && height >= MIN_FULL_SIZE_HEIGHT;
  const isFocused = useIsFocused();
  const isCompactLayout = useIsCompactLayout();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Column gap={isFullSize ? 'xl' : 'lg'} style={[styles.margins, isFullSize && styles.fullSizeHeader]}>
          <Logo size={isFullSize ? 64 : 48} />
          <Column gap="md">
            <Text variant={isFullSize ? 'display' : 'title'} color="onHero" role="heading">
              {t('accounts.welcome.title')}
            </Text>
            <Text
              variant="section"
              weight="regular"
              color="onHeroSecondary"
              maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}
            >
              {t('accounts.welcome.message')}
            </Text>
          </Column>
        </Column>
        {!isCompactLayout && <TankerIllustration />}
        <Column gap="md" style={styles.margins}>
          <Button label={t('accounts.welcome.runFleet')} onPress={() => navigation.navigate('FleetSignUp')} />
          <Button
            variant="onHero"
            label={t('accounts.welcome.haveInvite')}
            onPress={() => navigation.navigate('InviteSignUp')}
          />
          <TextButton
            color="onHero"
            label={t('accounts.signIn.submit')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Text
            variant="secondary"
            color="onHeroSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}
          >
            {t('accounts.welcome.terms')}
          </Text>
        </Column>
      </ScrollView>
    </View>
  );
}

/** Has the same colours in both themes: the dark theme's hero colour is too close to that of the tank. */
export function WelcomeScreen(): ReactNode {
  return (
    <ColorSchemeContext value="light">
      <WelcomeContent />
    </ColorSchemeContext>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.hero },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  fullSizeHeader: { paddingTop: SPACING.lg },
  margins: { paddingHorizontal: SPACING.xl },
}));
