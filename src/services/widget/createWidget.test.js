import { createWidget } from './createWidget';

test('passes the snapshot to the native module as JSON', async () => {
  const widgetModule = { setSnapshot: jest.fn().mockResolvedValue(null) };

  await createWidget({ widgetModule }).setSnapshot({ version: 1, expiresAt: 5, entries: [] });

  expect(widgetModule.setSnapshot).toHaveBeenCalledWith('{"version":1,"expiresAt":5,"entries":[]}');
});

test('rejects when the native module rejects', async () => {
  const widgetModule = { setSnapshot: jest.fn().mockRejectedValue(new Error('No App Group')) };

  await expect(createWidget({ widgetModule }).setSnapshot({})).rejects.toThrow('No App Group');
});
