import { SYNC_DELAY_MS } from '../../src/services/store/subscribeToRecords';

export const waitForSync = () => jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
