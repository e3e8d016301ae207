import { createContext, useContext } from 'react';

import { OptionPickerButton } from '../../../src/shared/components/PickerSheets';
import { FakeWheel } from './FakeWheel';

const OnChangeContext = createContext(null);

function ConfirmingWheel(props) {
  return <FakeWheel {...props} onChange={useContext(OnChangeContext)} />;
}

/** The sheet of iOS. As on Android, a press on an option confirms it: `key` closes the sheet. */
export function FakeOptionPicker(props) {
  return (
    <OnChangeContext value={props.onChange}>
      <OptionPickerButton key={props.value} picker={ConfirmingWheel} {...props} />
    </OnChangeContext>
  );
}
