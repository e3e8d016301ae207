import { Card } from '../../../shared/components/Card';
import { DoseCounter } from './DoseCounter';

export function DoseCard({ taper }) {
  return (
    <Card>
      <DoseCounter taper={taper} />
    </Card>
  );
}
