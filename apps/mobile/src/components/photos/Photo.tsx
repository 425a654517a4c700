import type { FileVariant } from '@fuel-fleet/domain/files';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS } from '../../ui/tokens.ts';
import { useFileUri } from './use-file-uri.ts';

interface PhotoProps {
  filePath: string;
  variant?: FileVariant;
  resizeMode?: 'cover' | 'contain';
  /** Must give the photo its size. */
  style: ViewProps['style'];
}

export function Photo({ filePath, variant = 'thumbnail', resizeMode = 'cover', style }: PhotoProps): ReactNode {
  const styles = useStyles();
  const { data: uri, isError } = useFileUri(filePath, variant);
  return (
    <View style={[styles.frame, style]}>
      {uri !== undefined && (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
      {isError && <Icon icon={ImageOff} size={24} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
