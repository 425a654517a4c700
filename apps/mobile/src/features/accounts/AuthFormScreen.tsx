import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../components/ErrorState.tsx';
import type { Submission } from '../../components/forms/use-submittable-form.ts';
import { Button } from '../../ui/Button.tsx';
import { FormContent } from '../../ui/FormContent.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { AuthHeader } from './AuthHeader.tsx';

interface AuthFormScreenProps {
  title: string;
  message: string;
  submitLabel: string;
  submission: Submission;
  /** Stays directly above the submit button. */
  submitNote?: ReactNode;
  children: ReactNode;
}

/** The frame of a form that works without an open account, which `FormScreen` needs. */
export function AuthFormScreen({
  title,
  message,
  submitLabel,
  submission,
  submitNote,
  children,
}: AuthFormScreenProps): ReactNode {
  const { submitError, submitCount, isSubmitting, submitForm } = submission;
  return (
    <Screen
      header={<AuthHeader />}
      footer={
        <>
          <ErrorBanner error={submitError} />
          {submitNote}
          <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <FormContent submitCount={submitCount}>
        <Column gap="sm" style={styles.introduction}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
        {children}
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
