import { type ReactElement, useState } from 'react';

import type { IconName } from '../../Components/Icon';
import { ListRow } from '../../Components/ListRow';
import { OptionSheet } from '../../Components/OptionSheet';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  sheetTitle?: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected value and opens a sheet with all values. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  sheetTitle = title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={icon}
        title={title}
        subtitle={getLabel(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={sheetTitle}
        options={values.map(value => ({ value, label: getLabel(value) }))}
        selectedValue={selectedValue}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
