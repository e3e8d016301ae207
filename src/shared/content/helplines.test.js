import { HELPLINE_COUNTRIES } from './helplines';
import { SAFETY_NOTES } from './safetyNotes';

const ALLOWED_HOSTS = [
  // Governments and health bodies
  'cdc.gov',
  'cmhakelowna.com',
  'helsedirektoratet.no',
  'hsehealthandwellbeingnews.com',
  'lifeindenmark.borger.dk',
  'myhealth.alberta.ca',
  'smokingcessationleadership.ucsf.edu',
  'sps.nhs.uk',
  'swiss.cochrane.org',
  'tewhatuora.govt.nz',
  'www.betterhealth.vic.gov.au',
  'www.cochrane.org',
  'www.folkhalsoguiden.se',
  'www.health.govt.nz',
  'www.iowapoison.org',
  'www.lpft.nhs.uk',
  'www.ncsct.co.uk',
  'www.oireachtas.ie',
  'www.samhsa.gov',
  'www.vindafjord.kommune.no',
  // Helpline operators
  'lifelineh2h.org.au',
  'mind.se',
  'newsroom.notified.com', // Mind's press releases
  'quit.org.au',
  'rauchfrei-info.de',
  'slutta.no',
  'www.livslinien.dk',
  'www.samaritans.org',
  'www.telefonseelsorge-dueren.de',
  'www.telefonseelsorge.de',
];

const HELPLINES = HELPLINE_COUNTRIES.flatMap(country => [country.quitline, country.crisisLine]);
const LINKED_URLS = [...HELPLINES, ...SAFETY_NOTES]
  .flatMap(({ source, website }) => [source, website])
  .filter(link => link !== undefined)
  .map(link => link.url);

function isCallable({ phoneNumber, emergencyPhoneNumber }) {
  return phoneNumber !== undefined || emergencyPhoneNumber !== undefined;
}

test('links only to allowed hosts', () => {
  const hosts = new Set(LINKED_URLS.map(url => new URL(url).host));

  expect(hosts).toEqual(new Set(ALLOWED_HOSTS));
});

test('links only over HTTPS', () => {
  expect(LINKED_URLS.filter(url => !url.startsWith('https://'))).toEqual([]);
});

test('cites a source for every phone number', () => {
  expect(HELPLINES.filter(helpline => isCallable(helpline) && !helpline.source)).toEqual([]);
});

test('has a number to call in a crisis for every country', () => {
  expect(HELPLINE_COUNTRIES.filter(({ crisisLine }) => !isCallable(crisisLine))).toEqual([]);
});

test('gives guidance for every helpline without a phone number', () => {
  expect(HELPLINES.filter(({ phoneNumber, description }) => !phoneNumber && !description)).toEqual(
    [],
  );
});
