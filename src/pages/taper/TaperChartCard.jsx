import { Card } from '../../shared/components/Card';
import { TaperChart } from '../common/taper/TaperChart';
import { TaperLegend } from './TaperLegend';

const CHART_HEIGHT = 196;

const LEGEND_ITEMS = [
  { label: 'Planned', color: 'violet', marker: 'line' },
  { label: 'Logged', color: 'primary', marker: 'dot' },
  { label: 'Above plan', color: 'amber', marker: 'dot' },
];

export function TaperChartCard({ days, unit, today }) {
  return (
    <Card>
      <TaperChart days={days} unit={unit} today={today} height={CHART_HEIGHT} />
      <TaperLegend items={LEGEND_ITEMS} />
    </Card>
  );
}
