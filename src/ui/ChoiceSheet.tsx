import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { CheckRow } from './Row';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> {
  title: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** One choice from a list of any length. Choosing closes it. */
export function ChoiceSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} scrolls={false} onClose={onClose}>
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={options}
        initialNumToRender={20}
        renderItem={({ item }) => (
          <CheckRow
            role="radio"
            label={item.label}
            value={item.detail}
            on={item.value === value}
            onChange={() => {
              onChange(item.value);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
