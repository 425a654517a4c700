import type { LoadRecord } from '@fuel-fleet/domain/loads';
import ImageOff from 'lucide-react-native/icons/image-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadFigures } from '../../components/LoadFacts.tsx';
import { PhotoPreview } from '../../components/photos/PhotoPreview.tsx';
import { useLoadFields } from '../../components/use-load-fields.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

/** The photo above the typed figures. `children` are the notices between the two. */
export function ReviewedLoadDetails({ load, children }: { load: LoadRecord; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatLoadFields = useLoadFields();
  const driverName = useReferenceData().users.get(load.driverId)?.fullName ?? t('common.removed');
  const { terminal, station, truck, notes } = formatLoadFields(load);
  return (
    <>
      <PhotoPreview photoPaths={load.photoPaths} />
      {load.photoPaths.length === 0 && <Banner icon={ImageOff} title={t('approvals.review.noPhoto')} />}
      {children}
      <LoadFigures load={load} />
      <ListCard>
        <ListRow
          leading={<Avatar fullName={driverName} />}
          title={t('common.route', { terminal, station })}
          subtitle={`${joinDetails(driverName, truck)}\n${formatter.formatDateTime(load.loadedAt)}`}
        />
        {notes !== '' && (
          <ListRow leading={<IconTile icon={NotebookPen} tone="neutral" />} title={t('loads.notes')} subtitle={notes} />
        )}
      </ListCard>
    </>
  );
}
