import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../components/ErrorState.tsx';
import type { Submission } from '../../components/forms/use-submittable-form.ts';
import { formatEmailAddress } from '../../i18n/format-email-address.ts';
import { Button } from '../../ui/Button.tsx';
import { FormContent } from '../../ui/FormContent.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';
import { AuthHeader } from './AuthHeader.tsx';

interface AuthFormScreenProps {
  title: string;
  message: string;
  /** Ends `message` on a line of its own, where a typing mistake is easy to see. */
  email?: string;
  submitLabel: string;
  submission: Submission;
  /** Stays above the submit button. In the compact layout it ends the form, to leave room above the keyboard. */
  submitNote?: ReactNode;
  children: ReactNode;
}

/** The frame of a form that works without an open account, which `FormScreen` needs. */
export function AuthFormScreen({
  title,
  message,
  email,
  submitLabel,
  submission,
  submitNote,
  children,
}: AuthFormScreenProps): ReactNode {
  const { submitError, submitCount, isSubmitting, submitForm } = submission;
  const isCompactLayout = useIsCompactLayout();
  // The title does not scale, so body text would outgrow it.
  const messageVariant = isCompactLayout ? 'secondary' : 'body';
  return (
    <Screen
      header={<AuthHeader />}
      footer={
        <>
          <ErrorBanner error={submitError} />
          {!isCompactLayout && submitNote}
          <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <FormContent submitCount={submitCount}>
        <Column gap="sm" style={styles.introduction}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Column>
            <Text variant={messageVariant} color="textSecondary">
              {message}
            </Text>
            {email !== undefined && (
              <Text variant={messageVariant} weight="semibold">
                {formatEmailAddress(email)}
              </Text>
            )}
          </Column>
        </Column>
        {children}
        {isCompactLayout && submitNote}
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
