import { rankDistortions } from './activityStatistics';
import { DISTORTION_IDS } from './distortion';

function listRankedIds(counts) {
  const countsById = Object.fromEntries(
    DISTORTION_IDS.map(id => [id, counts[id] ?? 0])
  );
  return rankDistortions({ countsById }).map(item => item.distortionId);
}

test('keeps the three most frequent distortions', () => {
  const counts = {
    'all-or-nothing': 1,
    'mental-filter': 2,
    labelling: 4,
    personalisation: 3,
  };

  expect(listRankedIds(counts)).toEqual([
    'labelling',
    'personalisation',
    'mental-filter',
  ]);
});

test('omits distortions that no record names', () => {
  expect(listRankedIds({ labelling: 1 })).toEqual(['labelling']);
});
