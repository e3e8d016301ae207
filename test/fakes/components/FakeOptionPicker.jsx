import { OptionPickerButton } from '../../../src/shared/components/PickerSheets';
import { FakeWheel } from './FakeWheel';

export function FakeOptionPicker(props) {
  return <OptionPickerButton picker={FakeWheel} {...props} />;
}
