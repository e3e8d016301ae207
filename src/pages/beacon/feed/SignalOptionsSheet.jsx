import { useState } from 'react';

import { useAppStore } from '../../../services/store/StoreContext';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Sheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { useToast } from '../../../shared/components/Toast';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { describeFailure } from '../describeFailure';
import { listSignalOptions } from './signalOptions';

function OptionConfirmSheet({ option, signalId, onCancel, onFinish }) {
  const runAction = useAppStore(state => state[option.actionName]);
  const formatters = useFormatters();
  const showToast = useToast();

  const [handleConfirm, isRunning] = useAsyncAction(async () => {
    const result = await runAction(signalId);
    showToast({
      message: result.ok ? option.successMessage : describeFailure(result, formatters),
      isError: !result.ok,
    });
    onFinish();
  });

  return (
    <ConfirmSheet
      {...option.confirmation}
      confirmVariant="destructive"
      isLoading={isRunning}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
}

export function SignalOptionsSheet({ signal, onClose }) {
  const [selectedOption, setSelectedOption] = useState(null);

  return (
    <Sheet title="Signal options" onClose={onClose}>
      <Text color="textSecondary" numberOfLines={3}>{`“${signal.text}”`}</Text>
      <ListGroup>
        {listSignalOptions(signal).map(option => (
          <ListRow
            key={option.actionName}
            {...option.row}
            onPress={() => setSelectedOption(option)}
          />
        ))}
      </ListGroup>
      {selectedOption !== null && (
        <OptionConfirmSheet
          option={selectedOption}
          signalId={signal.id}
          onCancel={() => setSelectedOption(null)}
          onFinish={onClose}
        />
      )}
    </Sheet>
  );
}
