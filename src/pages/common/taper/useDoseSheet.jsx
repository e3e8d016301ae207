import { useState } from 'react';

import { DoseSheet } from './DoseSheet';

/** Render `doseSheet`, and open it with `editDay(day)`. It keeps that day, also across midnight. */
export function useDoseSheet(unit) {
  const [day, setDay] = useState(null);

  return {
    editDay: setDay,
    doseSheet: day !== null && <DoseSheet day={day} unit={unit} onClose={() => setDay(null)} />,
  };
}
