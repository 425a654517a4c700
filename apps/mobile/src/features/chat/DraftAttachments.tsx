import Truck from 'lucide-react-native/icons/truck';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Photo } from '../../components/photos/Photo.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsNarrowLayout } from '../../ui/theme.ts';
import { MAX_FOOTER_FONT_SCALE } from '../../ui/tokens.ts';
import type { MessageDraft } from './use-message-draft.ts';

interface AttachmentRowProps {
  thumbnail: ReactNode;
  title: string;
  removeLabel: string;
  onRemove: () => void;
}

function AttachmentRow({ thumbnail, title, removeLabel, onRemove }: AttachmentRowProps): ReactNode {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Row gap="md">
      {thumbnail}
      <Column isFlexible>
        <Text weight="semibold" maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}>
          {title}
        </Text>
        {!isNarrowLayout && (
          <Text variant="secondary" color="textSecondary">
            {t('chat.composer.attached')}
          </Text>
        )}
      </Column>
      <IconButton icon={X} label={removeLabel} color="textSecondary" onPress={onRemove} />
    </Row>
  );
}

interface DraftAttachmentsProps {
  draft: MessageDraft;
  onChange: (changes: Partial<MessageDraft>) => void;
}

export function DraftAttachments({ draft: { loadLink, photoPath }, onChange }: DraftAttachmentsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {loadLink !== null && (
        <AttachmentRow
          thumbnail={<IconTile icon={Truck} />}
          title={t('chat.loadLink', { bolNumber: loadLink.bolNumber })}
          removeLabel={t('chat.composer.removeLoad')}
          onRemove={() => onChange({ loadLink: null })}
        />
      )}
      {photoPath !== null && (
        <AttachmentRow
          thumbnail={<Photo filePath={photoPath} style={styles.photo} />}
          title={t('chat.photo')}
          removeLabel={t('chat.composer.removePhoto')}
          onRemove={() => onChange({ photoPath: null })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 44, height: 44 },
});
