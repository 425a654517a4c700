import { messageInputSchema } from '@fuel-fleet/domain/chat';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useUnsavedChangesGuard } from '../../components/forms/use-unsaved-changes-guard.ts';
import { usePhotoCapture, type PhotoSource } from '../../components/photos/use-photo-capture.ts';
import { enqueueMessage } from '../../data/mutations/chat.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { getErrorMessage, getValidationMessage } from '../../i18n/error-messages.ts';
import type { MessagePrefill } from '../../routes/chat.ts';
import { FieldError } from '../../ui/FieldFrame.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { createStyles, useColors, useIsCompactLayout } from '../../ui/theme.ts';
import { useToast } from '../../ui/Toast.tsx';
import { FONT_FAMILIES, SPACING, TYPOGRAPHY } from '../../ui/tokens.ts';
import { DraftAttachments } from './DraftAttachments.tsx';
import { EMPTY_DRAFT, useMessageDraft } from './use-message-draft.ts';

/** Equals the size of the icon buttons beside the field. */
const FIELD_HEIGHT = 44;
/** Keeps the placeholder on one line between three buttons. Typed text scales fully. */
const MAX_PLACEHOLDER_FONT_SCALE = 1.2;

export function Composer({ contactId, prefill }: { contactId: string; prefill?: MessagePrefill }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const account = useAccount();
  const capturePhotos = usePhotoCapture();
  const showToast = useToast();
  const [draft, updateDraft] = useMessageDraft(contactId, prefill);
  useUnsavedChangesGuard(draft.photoPath !== null);
  const hasTypedText = draft.text.trim() !== '' && draft.text !== prefill?.text;
  const hasGalleryButton = useIsCompactLayout() ? draft.text === '' : !hasTypedText;
  const { data: input, error: inputError } = messageInputSchema.safeParse({ ...draft, recipientId: contactId });

  async function attachPhoto(source: PhotoSource): Promise<void> {
    const [photoPath] = await capturePhotos(source, 1);
    if (photoPath !== undefined) {
      updateDraft({ photoPath });
    }
  }

  async function sendMessage(): Promise<void> {
    if (input === undefined) {
      return;
    }
    // Clearing first lets the user type on at once, and leaves nothing for a second tap to send.
    updateDraft(EMPTY_DRAFT);
    try {
      await enqueueMessage(account, input);
    } catch (error) {
      updateDraft(draft);
      showToast(getErrorMessage(t, error), 'error');
    }
  }

  return (
    <Column gap="md">
      <DraftAttachments draft={draft} onChange={updateDraft} />
      {hasTypedText && <FieldError message={getValidationMessage(t, inputError?.issues[0]?.message)} />}
      <Row align="flex-end">
        <IconButton
          icon={Camera}
          label={t('chat.composer.takePhoto')}
          background="primarySoft"
          onPress={() => void attachPhoto('camera')}
        />
        <Row gap="none" isFlexible style={styles.field}>
          <TextInput
            multiline
            autoFocus={prefill !== undefined}
            aria-label={t('chat.composer.placeholder')}
            placeholder={t('chat.composer.placeholder')}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={draft.text === '' ? MAX_PLACEHOLDER_FONT_SCALE : undefined}
            value={draft.text}
            onChangeText={(text) => updateDraft({ text })}
            style={[styles.input, draft.text === '' && styles.emptyInput]}
          />
          {hasGalleryButton && (
            <IconButton
              icon={ImageIcon}
              label={t('chat.composer.choosePhoto')}
              color="textSecondary"
              onPress={() => void attachPhoto('photos')}
            />
          )}
        </Row>
        <IconButton
          icon={ArrowUp}
          label={t('chat.composer.send')}
          color="onPrimary"
          background="primary"
          isDisabled={input === undefined}
          onPress={() => void sendMessage()}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  field: { borderRadius: FIELD_HEIGHT / 2, backgroundColor: colors.surfaceMuted },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    maxHeight: 3 * FIELD_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
    fontFamily: FONT_FAMILIES.regular,
  },
  // Returns the field to one line after a send.
  emptyInput: { height: FIELD_HEIGHT, paddingRight: 0 },
}));
