import type { ZoneRecord } from '@fuel-fleet/domain/fleet';
import { memberInputSchema } from '@fuel-fleet/domain/members';
import MapIcon from 'lucide-react-native/icons/map';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useCommandForm } from '../../components/forms/use-command-form.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { getValidationMessage } from '../../i18n/error-messages.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { FieldError } from '../../ui/FieldFrame.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const formSchema = memberInputSchema.pick({ zoneIds: true });

interface ZoneRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onPress: () => void;
}

function ZoneRow({ title, subtitle, isChecked, onPress }: ZoneRowProps): ReactNode {
  const mark = isChecked ? <Icon icon={SquareCheck} color="primary" size={24} /> : <Icon icon={Square} size={24} />;
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isChecked}
      onPress={onPress}
    >
      <Row gap="md" style={styles.row}>
        {mark}
        <Column isFlexible>
          <Text weight="semibold">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

function ZoneForm({ options }: { options: ZoneRecord[] }): ReactNode {
  const { t } = useTranslation();
  const { currentUser, zones } = useReferenceData();
  // A zone that a broker deletes while this form is open loses its row, so the user could not clear it.
  const omitDeletedZones = (zoneIds: string[]): string[] => zoneIds.filter((id) => zones.has(id));
  const { form, submission } = useCommandForm({
    schema: formSchema,
    defaultValues: { zoneIds: currentUser.zoneIds },
    sendCommand: (api, { zoneIds }) =>
      api.sendRequest('PATCH', '/account', { body: { zoneIds: omitDeletedZones(zoneIds) } }),
    successMessage: t('accounts.settings.zonesSaved'),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'zoneIds' });
  const selectedIds = omitDeletedZones(field.value);

  function toggleZone(zoneId: string): void {
    field.onChange(selectedIds.includes(zoneId) ? selectedIds.filter((id) => id !== zoneId) : [...selectedIds, zoneId]);
  }

  return (
    <FormScreen title={t('accounts.settings.zones')} submitLabel={t('common.save')} submission={submission}>
      <Text color="textSecondary">{t('accounts.settings.zonesMessage')}</Text>
      <FieldError message={getValidationMessage(t, fieldState.error?.message)} />
      <ListCard>
        <ZoneRow
          title={t('accounts.settings.allZones')}
          subtitle={t('accounts.settings.allZonesHint')}
          isChecked={selectedIds.length === 0}
          onPress={() => field.onChange([])}
        />
      </ListCard>
      <ListCard>
        {options.map((zone) => (
          <ZoneRow
            key={zone.id}
            title={zone.name}
            subtitle={zone.active ? undefined : t('accounts.settings.archivedZone')}
            isChecked={selectedIds.includes(zone.id)}
            onPress={() => toggleZone(zone.id)}
          />
        ))}
      </ListCard>
    </FormScreen>
  );
}

export function ZoneSettingsScreen({ navigation }: RouteProps<'ZoneSettings'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currentUser, zones } = useReferenceData();
  const options = [...zones.values()].filter((zone) => zone.active || currentUser.zoneIds.includes(zone.id));

  if (options.length > 0) {
    return <ZoneForm options={formatter.sortByName(options, (zone) => zone.name)} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('accounts.settings.zones')} isForm />}>
      <ScrollContent>
        <EmptyState
          icon={MapIcon}
          title={t('accounts.settings.noZonesTitle')}
          message={t('accounts.settings.noZonesMessage')}
        >
          {currentUser.role === 'broker' && (
            <Button
              label={t('accounts.settings.addZones')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Fleet', params: { segment: 'zone' } })}
            />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.lg },
});
