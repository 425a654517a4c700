import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../routes/routes.ts';
import { Text } from '../../ui/Text.tsx';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

export function ConsentLink(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable role="link" style={styles.link} onPress={() => navigation.navigate('PrivacyNotice')}>
      <Text variant="secondary" color="textSecondary" align="center">
        <Trans
          i18nKey="accounts.signUp.consent"
          components={{ notice: <Text variant="secondary" color="primary" weight="semibold" /> }}
        />
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.sm,
    justifyContent: 'center',
  },
});
