import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FieldFrame, type FieldFrameProps } from './FieldFrame.tsx';
import { Icon, type IconComponent } from './Icon.tsx';
import { PickerSheet, type PickerSheetProps } from './PickerSheet.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface PressableFieldProps extends Pick<FieldFrameProps, 'label' | 'error' | 'hint'> {
  valueText: string | undefined;
  icon?: IconComponent;
  onPress: () => void;
}

/** A form field whose value is chosen in a sheet or dialog. */
export function PressableField({
  valueText,
  icon = ChevronDown,
  onPress,
  ...frameProps
}: PressableFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <FieldFrame {...frameProps} trailing={<Icon icon={icon} />}>
        {valueText === undefined ? (
          <Text color="primary">{t('common.choose')}</Text>
        ) : (
          <Text variant="section" weight="medium">
            {valueText}
          </Text>
        )}
      </FieldFrame>
    </Touchable>
  );
}

export interface SelectFieldProps<Value extends string>
  extends
    Pick<FieldFrameProps, 'label' | 'error' | 'hint'>,
    Pick<PickerSheetProps<Value>, 'options' | 'recentValues' | 'emptyMessage'> {
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  label,
  error,
  hint,
  value,
  onChange,
  ...sheetProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find((option) => option.value === value);
  return (
    <>
      <PressableField
        label={label}
        error={error}
        hint={hint}
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          {...sheetProps}
          title={label}
          selectedValues={[value]}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
