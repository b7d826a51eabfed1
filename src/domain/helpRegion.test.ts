import { HELP_REGIONS } from '../content/helpRegionCatalogue';
import { buildContactUrl, findHelpRegion } from './helpRegion';

test.each([
  ['US', '911', '988', ['call', 'text']],
  ['CA', '911', '988', ['call', 'text']],
  ['GB', '999', '116 123', ['call']],
  ['IE', '112', '116 123', ['call']],
  ['AU', '000', '13 11 14', ['call']],
  ['NZ', '111', '1737', ['call', 'text']],
  ['IN', '112', '14416', ['call']],
])(
  'gives device region %s the numbers %s and %s',
  (code, emergencyNumber, phoneNumber, contactMethods) => {
    expect(findHelpRegion(HELP_REGIONS, null, code)).toMatchObject({
      emergencyNumber,
      crisisLine: { phoneNumber, contactMethods },
    });
  }
);

test('prefers the chosen region to the device region', () => {
  expect(findHelpRegion(HELP_REGIONS, 'NZ', 'GB').name).toBe('New Zealand');
});

test.each([
  [null, 'FR'],
  [null, null],
  ['unlisted', 'GB'],
])(
  'finds no region for chosen code %s and device code %s',
  (chosenCode, deviceCode) => {
    expect(findHelpRegion(HELP_REGIONS, chosenCode, deviceCode)).toBeNull();
  }
);

test.each([
  ['call', '13 11 14', 'tel:131114'],
  ['call', '000', 'tel:000'],
  ['text', '988', 'sms:988'],
])('builds the URL to %s %s', (method, phoneNumber, expected) => {
  expect(buildContactUrl(method, phoneNumber)).toBe(expected);
});
