import { CIGARETTE_PROTOCOLS } from './cigaretteProtocols';
import { NEUTRAL_PROTOCOLS } from './neutralProtocols';
import { POUCH_PROTOCOLS } from './pouchProtocols';
import { SNUS_PROTOCOLS } from './snusProtocols';
import { VAPE_PROTOCOLS } from './vapeProtocols';

const PROTOCOLS_BY_NICOTINE_TYPE = {
  cigarette: CIGARETTE_PROTOCOLS,
  vape: VAPE_PROTOCOLS,
  snus: SNUS_PROTOCOLS,
  pouch: POUCH_PROTOCOLS,
};

/**
 * Lists the protocols of `nicotineType`, or the neutral ones for null, most widely applicable first.
 * A protocol is `{ id, title, caution?, triggerIds, steps }`. Stored records reference its `id`,
 * which the nicotine types share. A step is `{ type, seconds, text }`; every type except 'breathing'
 * adds `title`, and 'action' adds `iconName`. A step with `isSafetyStep` is shown without a plan.
 */
export function listProtocols(nicotineType) {
  return nicotineType === null ? NEUTRAL_PROTOCOLS : PROTOCOLS_BY_NICOTINE_TYPE[nicotineType];
}
