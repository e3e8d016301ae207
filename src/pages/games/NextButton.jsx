import Lock from 'lucide-react-native/icons/lock';

import { Button } from '../../shared/components/Button';

/** A Button to the next level or course, marked when that one needs Premium. */
export function NextButton({ label, isLocked, ...buttonProps }) {
  return isLocked ? (
    <Button icon={Lock} label={`${label} with Premium`} {...buttonProps} />
  ) : (
    <Button label={label} {...buttonProps} />
  );
}
