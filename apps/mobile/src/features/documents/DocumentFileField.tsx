import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../ui/ActionTile.tsx';
import { FieldError } from '../../ui/FieldFrame.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { Column, EqualColumns } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { DocumentFile, type AttachedFile } from './DocumentFile.tsx';
import { useFilePicker } from './use-file-picker.ts';

const SOURCES = [
  { source: 'camera', icon: Camera, labelKey: 'photos.camera' },
  { source: 'photos', icon: ImageIcon, labelKey: 'photos.gallery' },
  { source: 'pdf', icon: FileText, labelKey: 'documents.file.choosePdf' },
] as const;

interface DocumentFileFieldProps {
  file: AttachedFile | null;
  error: string | undefined;
  onChange: (file: AttachedFile) => void;
}

export function DocumentFileField({ file, error, onChange }: DocumentFileFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pickFile, refusalMessage } = useFilePicker(onChange);
  const errorMessage = refusalMessage ?? error;
  return (
    <Column gap="sm">
      {file === null ? (
        <Touchable
          onPress={() => void pickFile('camera')}
          style={[styles.prompt, errorMessage !== undefined && styles.invalid]}
        >
          <IconTile icon={IdCard} size={52} />
          <Column>
            <Text weight="semibold" align="center">
              {t('documents.file.prompt')}
            </Text>
            <Text variant="secondary" color="textSecondary" align="center">
              {t('documents.file.promptMessage')}
            </Text>
          </Column>
        </Touchable>
      ) : (
        <DocumentFile file={file} title={t('documents.detail.title')} />
      )}
      <FieldError message={errorMessage} />
      <EqualColumns>
        {SOURCES.map(({ source, icon, labelKey }) => (
          <ActionTile
            key={source}
            icon={icon}
            label={t(labelKey)}
            labelColor="primary"
            onPress={() => void pickFile(source)}
          />
        ))}
      </EqualColumns>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  prompt: {
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.placeholder,
  },
  invalid: { borderColor: colors.danger },
}));
