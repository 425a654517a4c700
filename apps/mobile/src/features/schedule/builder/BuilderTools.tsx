import { areHoursEqual, type ShiftHours } from '@fuel-fleet/domain/shifts';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../routes/routes.ts';
import { Chip, ChipRow } from '../../../ui/Chip.tsx';
import { getShiftIcon } from '../shifts/shift-icon.ts';
import { useShiftFormat } from '../shifts/use-shift-format.ts';

/** What tapping a cell does: assign a template's hours, or open the shift editor. */
export type BuilderTool = ShiftHours | 'editor';

interface BuilderToolsProps {
  templates: ShiftHours[];
  tool: BuilderTool;
  onSelectTool: (tool: BuilderTool) => void;
  onCopyLastWeek: () => void;
}

/** Falls back to the first template when none is selected or the selected one has been removed. */
export function resolveTool(selectedTool: BuilderTool | undefined, templates: ShiftHours[]): BuilderTool {
  if (selectedTool === 'editor') {
    return selectedTool;
  }
  return (
    templates.find((template) => selectedTool && areHoursEqual(template, selectedTool)) ?? templates[0] ?? 'editor'
  );
}

export function BuilderTools({ templates, tool, onSelectTool, onCopyLastWeek }: BuilderToolsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatHours } = useShiftFormat();
  return (
    <ChipRow>
      {templates.map((template) => (
        <Chip
          key={`${template.start}-${template.end}`}
          icon={getShiftIcon(template)}
          label={formatHours(template, 'short')}
          isSelected={tool === template}
          onPress={() => onSelectTool(template)}
        />
      ))}
      <Chip icon={Copy} label={t('schedule.builder.copyLastWeek')} onPress={onCopyLastWeek} />
      <Chip
        icon={Pencil}
        label={t('schedule.builder.editTool')}
        isSelected={tool === 'editor'}
        onPress={() => onSelectTool('editor')}
      />
      <Chip
        icon={SlidersHorizontal}
        label={t('schedule.builder.templates')}
        onPress={() => navigation.navigate('ShiftTemplates')}
      />
    </ChipRow>
  );
}
