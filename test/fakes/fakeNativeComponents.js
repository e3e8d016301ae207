import { FakeDatePicker } from './components/FakeDatePicker';
import { FakeLinearGradient } from './components/FakeLinearGradient';
import { FakeOptionPicker } from './components/FakeOptionPicker';
import { FakePagerView } from './components/FakePagerView';
import { FakePanGestureView } from './components/FakePanGestureView';

/** A stand-in for each native component of index.js. */
export const fakeNativeComponents = {
  DatePicker: FakeDatePicker,
  LinearGradient: FakeLinearGradient,
  OptionPicker: FakeOptionPicker,
  PagerView: FakePagerView,
  PanGestureView: FakePanGestureView,
};
