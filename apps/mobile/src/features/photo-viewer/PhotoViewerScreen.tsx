import type { UseQueryResult } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar } from 'react-native';
import { useFileUri } from '../../components/photos/use-file-uri.ts';
import { getErrorCode } from '../../data/api/api-error.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { ColorSchemeContext } from '../../ui/theme.ts';
import { DARK_COLORS } from '../../ui/tokens.ts';
import { MAX_ZOOM, ZoomableImage } from './ZoomableImage.tsx';

function ViewedPhoto({
  fileQuery,
  ...imageProps
}: { fileQuery: UseQueryResult<string> } & Omit<ComponentProps<typeof ZoomableImage>, 'uri'>): ReactNode {
  const { t } = useTranslation();
  const { data: uri, error, refetch } = fileQuery;
  if (error) {
    return (
      <ScrollContent>
        <EmptyState
          icon={ImageOff}
          tone="neutral"
          title={t('photos.unavailable')}
          message={t(getErrorCode(error) === 'STORAGE_FULL' ? 'errors.STORAGE_FULL' : 'photos.unavailableMessage')}
        >
          <Button variant="secondary" label={t('common.retry')} onPress={() => void refetch()} />
        </EmptyState>
      </ScrollContent>
    );
  }
  if (uri === undefined) {
    return (
      <Column isFlexible justify="center">
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={DARK_COLORS.primary} />
      </Column>
    );
  }
  return <ZoomableImage {...imageProps} uri={uri} />;
}

/** Dark in both themes. The buttons repeat the gestures, for gloves and screen readers. */
export function PhotoViewerScreen({ route }: RouteProps<'PhotoViewer'>): ReactNode {
  const { photoPaths, initialIndex } = route.params;
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const [zoom, setZoom] = useState(1);
  const fileQuery = useFileUri(photoPaths[index] ?? '', 'original');
  const position = { number: index + 1, total: photoPaths.length };

  function showAdjacentPhoto(indexOffset: number): void {
    if (photoPaths[index + indexOffset] !== undefined) {
      setIndex(index + indexOffset);
      setZoom(1);
    }
  }

  return (
    <ColorSchemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <Screen
        header={<ScreenHeader title={t('photos.image', position)} />}
        footer={
          <Row justify="space-between">
            <IconButton
              icon={ChevronLeft}
              label={t('photos.previous')}
              isDisabled={index === 0}
              onPress={() => showAdjacentPhoto(-1)}
            />
            <IconButton
              icon={ZoomOut}
              label={t('photos.zoomOut')}
              isDisabled={zoom === 1}
              onPress={() => setZoom(Math.max(zoom - 1, 1))}
            />
            <IconButton
              icon={ZoomIn}
              label={t('photos.zoomIn')}
              isDisabled={!fileQuery.isSuccess || zoom === MAX_ZOOM}
              onPress={() => setZoom(Math.min(zoom + 1, MAX_ZOOM))}
            />
            <IconButton
              icon={ChevronRight}
              label={t('photos.next')}
              isDisabled={index === photoPaths.length - 1}
              onPress={() => showAdjacentPhoto(1)}
            />
          </Row>
        }
      >
        <ViewedPhoto
          key={index}
          fileQuery={fileQuery}
          label={t('photos.image', position)}
          zoom={zoom}
          onZoomChange={setZoom}
          onSwipe={showAdjacentPhoto}
        />
      </Screen>
    </ColorSchemeContext>
  );
}
