import { createContext, useContext, useEffect, useRef, type ComponentRef, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { createStyles } from './theme.ts';
import { RADIUS, SPACING } from './tokens.ts';
import { useAnnouncement } from './use-announcement.ts';

/** The error messages on screen, so that a form can scroll to the first. */
export const VisibleErrorsContext = createContext<Set<RefObject<ComponentRef<typeof View> | null>> | undefined>(
  undefined,
);

interface FieldErrorProps {
  message: string | undefined;
  /** A screen reader speaks it before `message`. */
  fieldLabel?: string;
}

function VisibleError({ message, fieldLabel }: FieldErrorProps): ReactNode {
  useAnnouncement([fieldLabel, message]);
  const visibleErrors = useContext(VisibleErrorsContext);
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    visibleErrors?.add(viewRef);
    return () => void visibleErrors?.delete(viewRef);
  }, [visibleErrors]);

  return (
    <View ref={viewRef} collapsable={false}>
      <Text variant="secondary" weight="medium" color="danger" role="alert">
        {message}
      </Text>
    </View>
  );
}

export function FieldError(props: FieldErrorProps): ReactNode {
  return props.message !== undefined && <VisibleError {...props} />;
}

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  /** Marks the field when its message is shown elsewhere. */
  isInvalid?: boolean;
  isFocused?: boolean;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The labelled box of a form field, with its error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  isInvalid = error !== undefined,
  isFocused,
  trailing,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Row style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        <Column isFlexible>
          <Text variant="secondary" color={isInvalid ? 'danger' : 'textSecondary'}>
            {label}
          </Text>
          {children}
        </Column>
        {trailing}
      </Row>
      {error !== undefined && (
        <View style={styles.message}>
          <FieldError message={error} fieldLabel={label} />
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.message}>
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: 66,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  message: { paddingHorizontal: SPACING.xs },
}));
