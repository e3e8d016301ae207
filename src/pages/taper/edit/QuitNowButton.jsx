import { useState } from 'react';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';

export function QuitNowButton() {
  const [endTaperNow, isSaving] = useAsyncAction(useAppStore(state => state.endTaperNow));
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button label="Start Day 0 now" variant="text" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Start Day 0 now?"
          message="Your taper ends here, and your days off count from this moment. You can’t return to this plan."
          confirmLabel="End taper and start"
          cancelLabel="Keep tapering"
          isLoading={isSaving}
          onConfirm={endTaperNow}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
