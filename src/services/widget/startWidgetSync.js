import { createFormatters } from '../../shared/format/createFormatters';
import { subscribeToRecords } from '../store/subscribeToRecords';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';
import { selectWidgetRecords } from './selectWidgetRecords';

/** Keeps the widgets' snapshot current. Returns a function that stops it. */
export function startWidgetSync({ store, services }) {
  const { locale, widget } = services;
  const formatters = createFormatters(locale);

  return subscribeToRecords({
    store,
    services,
    selectValues: selectWidgetRecords,
    onChange: (records, now) => widget.setSnapshot(buildWidgetSnapshot(records, now, formatters)),
  });
}
