import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';

import { FieldButton } from '../../../src/shared/components/Field';
import { OptionCard } from '../../../src/shared/components/OptionCard';
import { Sheet } from '../../../src/shared/components/Sheet';

export function FakeOptionPicker({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <FieldButton
        label={label}
        valueText={options.find(option => option.value === value).label}
        icon={ChevronsUpDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {options.map(option => (
            <OptionCard
              key={option.value}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
