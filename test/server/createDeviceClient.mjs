import { randomUUID } from 'node:crypto';

export const DRAFT = { day: 3, nicotineType: 'vape', text: 'One craving at a time.' };

/** Sends `body` as JSON, or `rawBody` unchanged. */
export async function sendRequest(url, { method, headers, body, rawBody = JSON.stringify(body) }) {
  const response = await fetch(url, {
    method,
    headers: { ...(rawBody && { 'content-type': 'application/json' }), ...headers },
    body: rawBody,
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}

/** Makes the API calls of one device to the server at `baseUrl`. */
export function createDeviceClient(baseUrl, anonId = randomUUID()) {
  const sendAsDevice = (method, path, { headers, ...options } = {}) =>
    sendRequest(`${baseUrl}${path}`, {
      ...options,
      method,
      headers: { authorization: `Bearer ${anonId}`, ...headers },
    });
  const postSignal = (fields, headers) =>
    sendAsDevice('POST', '/signals', { body: { ...DRAFT, ...fields }, headers });

  return {
    anonId,
    sendRequest: sendAsDevice,
    registerDevice: (body = {}) => sendAsDevice('POST', '/devices', { body }),
    deleteDevice: () => sendAsDevice('DELETE', `/devices/${anonId}`),
    postSignal,
    createSignal: async fields => (await postSignal(fields)).body,
    listSignals: async () => (await sendAsDevice('GET', '/signals')).body.signals,
    supportSignal: ({ id }) => sendAsDevice('POST', `/signals/${id}/support`),
    flagSignal: ({ id }) => sendAsDevice('POST', `/signals/${id}/flag`),
    blockAuthor: ({ id }) => sendAsDevice('POST', `/signals/${id}/block`),
    deleteSignal: ({ id }) => sendAsDevice('DELETE', `/signals/${id}`),
  };
}

export async function registerDevices(baseUrl, deviceCount) {
  const devices = Array.from({ length: deviceCount }, () => createDeviceClient(baseUrl));
  await Promise.all(devices.map(device => device.registerDevice()));
  return devices;
}
