import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProfile } from '../../../services/store/slices/profileSlice';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Stack';
import { listPuffPresets } from '../../../shared/domain/log/slipPresets';

const PRESET_LABELS = {
  few: 'A few puffs',
  evening: 'An evening',
  day: 'A full day',
  device: 'A whole device',
};

/** Estimates for a vape user who did not count. `onSelect` receives a number of puffs. */
export function PuffPresets({ selectedAmount, onSelect }) {
  const profile = useAppStore(selectProfile);

  return (
    <Row role="radiogroup" aria-label="Estimate" wrap gap="sm">
      {listPuffPresets(profile).map(({ name, amount }) => (
        <Chip
          key={name}
          role="radio"
          label={PRESET_LABELS[name]}
          isSelected={amount === selectedAmount}
          onPress={() => onSelect(amount)}
        />
      ))}
    </Row>
  );
}
