import { filterBySearch } from '@fuel-fleet/domain/text-search';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard } from './Card.tsx';
import { EmptyState, NoResults } from './EmptyState.tsx';
import { GroupedList } from './GroupedList.tsx';
import { ListRow } from './ListRow.tsx';
import { SearchField } from './SearchField.tsx';
import { Sheet } from './Sheet.tsx';
import { SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

/** A list this short fits on screen, where a search field would only be in the way. */
const MAX_OPTIONS_WITHOUT_SEARCH = 6;

export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

export interface PickerSheetProps<Value extends string> {
  title: string;
  options: PickerOption<Value>[];
  selectedValues: Value[];
  /** Listed first, in this order. */
  recentValues?: Value[];
  /** Says how to get options when there are none. */
  emptyMessage?: string;
  footer?: ReactNode;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function PickerSheet<Value extends string>(props: PickerSheetProps<Value>): ReactNode {
  const { title, options, selectedValues, recentValues = [], emptyMessage, footer, onSelect, onClose } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = filterBySearch(options, query, (option) => `${option.label} ${option.detail ?? ''}`);
  const recentOptions = recentValues.flatMap((value) => matches.find((option) => option.value === value) ?? []);
  const otherOptions = matches.filter((option) => !recentValues.includes(option.value));

  function renderOption({ value, label, detail }: PickerOption<Value>): ReactNode {
    const isSelected = selectedValues.includes(value);
    return (
      <Touchable key={value} aria-selected={isSelected} onPress={() => onSelect(value)}>
        <ListRow title={label} subtitle={detail} isChecked={isSelected} />
      </Touchable>
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose} footer={footer}>
        {options.length === 0 && <EmptyState icon={Inbox} title={t('common.nothingToChoose')} message={emptyMessage} />}
        <ListCard>{[...recentOptions, ...otherOptions].map(renderOption)}</ListCard>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} footer={footer} isFullHeight>
      <View style={styles.search}>
        <SearchField placeholder={t('common.search')} value={query} onChangeText={setQuery} />
      </View>
      <GroupedList
        groups={[
          { key: 'recent', title: t('common.recent'), items: recentOptions },
          { key: 'other', title: recentOptions.length > 0 ? t('common.others') : undefined, items: otherOptions },
        ]}
        getItemKey={(option) => option.value}
        renderItem={renderOption}
        empty={<NoResults onClear={() => setQuery('')} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
