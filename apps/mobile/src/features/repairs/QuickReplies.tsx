import type { RepairStatus } from '@fuel-fleet/domain/repairs';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Package from 'lucide-react-native/icons/package';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';

const REPLY_ICONS = { accept: ThumbsUp, parts: Package, done: CircleCheck };

const REPLY_NAMES: Record<RepairStatus, (keyof typeof REPLY_ICONS)[]> = {
  open: ['accept', 'parts', 'done'],
  accepted: ['parts', 'done'],
  done: [],
};

interface QuickRepliesProps {
  status: RepairStatus;
  onSelect: (text: string) => void;
}

/** The progress reports that a mechanic can write to the broker without typing. */
export function QuickReplies({ status, onSelect }: QuickRepliesProps): ReactNode {
  const { t } = useTranslation();
  if (REPLY_NAMES[status].length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('chat.repairs.detail.quickReplies')} />
      <ListCard>
        {REPLY_NAMES[status].map((name) => {
          const text = t(`chat.repairs.detail.reply.${name}`);
          return <ListRow key={name} icon={REPLY_ICONS[name]} title={text} onPress={() => onSelect(text)} />;
        })}
      </ListCard>
    </>
  );
}
