import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../routes/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { useIsNarrowLayout } from '../../../ui/theme.ts';
import type { WeekBuilder } from './use-week-builder.ts';

export function BuilderActions({ builder }: { builder: WeekBuilder }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  // The server builds the e-mails, so it must have every edit first.
  const saving = useMutation({
    mutationFn: builder.saveEdits,
    onSuccess(isSaved) {
      if (isSaved) {
        navigation.navigate('EmailSchedule', { weekStart: builder.weekStart });
      }
    },
  });
  const undoProps = { icon: Undo, label: t('schedule.builder.undo'), onPress: builder.undoEdit };
  return (
    <Row>
      {builder.canUndo &&
        (isNarrowLayout ? (
          <IconButton {...undoProps} color="text" background="surfaceMuted" />
        ) : (
          <Button {...undoProps} variant="neutral" />
        ))}
      <Column isFlexible>
        <Button
          icon={Mail}
          label={t('schedule.email.title')}
          isBusy={saving.isPending}
          onPress={() => saving.mutate()}
        />
      </Column>
    </Row>
  );
}
