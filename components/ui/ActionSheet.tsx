import { View } from 'react-native';

import { BottomSheet, type SheetProps } from './BottomSheet';
import type { Action } from './Button';
import { ListRow } from './List';

export interface SheetAction extends Action {
  description?: string;
  destructive?: boolean;
  /** Marks the current value when the sheet is a picker. */
  selected?: boolean;
}

interface ActionSheetProps extends SheetProps {
  title: string;
  actions: SheetAction[];
}

/** Closes itself, then runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      <View>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
