import { useState } from 'react';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { Button } from '../../../shared/components/Button';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Sheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { useToast } from '../../../shared/components/Toast';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { describeFailure } from '../failureTexts';
import { listSignalOptions } from './signalOptions';

function ConfirmationButtons({ option, signalId, onCancel, onFinish }) {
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
    <>
      <Button
        label={option.confirmation.confirmLabel}
        variant="destructive"
        isLoading={isRunning}
        onPress={handleConfirm}
      />
      <Button label="Cancel" variant="text" disabled={isRunning} onPress={onCancel} />
    </>
  );
}

/** Lists the options of `signal`. The confirmation of the selected one replaces the list. */
export function SignalOptionsSheet({ signal, onClose }) {
  const [selectedOption, setSelectedOption] = useState(null);
  const confirmation = selectedOption?.confirmation;
  useAnnouncement(confirmation?.title);

  return (
    <Sheet
      title={confirmation?.title ?? 'Signal options'}
      onClose={onClose}
      footer={
        confirmation && (
          <ConfirmationButtons
            option={selectedOption}
            signalId={signal.id}
            onCancel={() => setSelectedOption(null)}
            onFinish={onClose}
          />
        )
      }
    >
      <Text numberOfLines={3}>{`“${signal.text}”`}</Text>
      {confirmation ? (
        <Text color="textSecondary">{confirmation.message}</Text>
      ) : (
        <ListGroup>
          {listSignalOptions(signal).map(option => (
            <ListRow
              key={option.actionName}
              {...option.row}
              onPress={() => setSelectedOption(option)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
