import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { RowContent } from '../../shared/components/RowContent';

/** Takes the props of RowContent. With `actionLabel` it ends in a button. */
export function PermissionCard({ actionLabel, isLoading, onAction, ...contentProps }) {
  return (
    <Card>
      <RowContent {...contentProps} />
      {actionLabel !== undefined && (
        <Button
          label={actionLabel}
          variant="secondary"
          isCompact
          isLoading={isLoading}
          onPress={onAction}
        />
      )}
    </Card>
  );
}
