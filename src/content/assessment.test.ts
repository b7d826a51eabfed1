import { ASSESSMENT_ITEMS, FACETS } from './assessment';

function countItemsPerFacet(items) {
  return FACETS.map(
    ({ id }) => items.filter(item => item.facetId === id).length
  );
}

test('has three items for each of eight facets', () => {
  expect(countItemsPerFacet(ASSESSMENT_ITEMS)).toEqual([
    3, 3, 3, 3, 3, 3, 3, 3,
  ]);
});

test('reverses one item of each facet except emotional control', () => {
  const reversedItems = ASSESSMENT_ITEMS.filter(item => item.reversed);

  expect(countItemsPerFacet(reversedItems)).toEqual([0, 1, 1, 1, 1, 1, 1, 1]);
});

test('has no adjacent items of one facet', () => {
  expect(
    ASSESSMENT_ITEMS.filter(
      (item, index) => item.facetId === ASSESSMENT_ITEMS[index - 1]?.facetId
    )
  ).toEqual([]);
});

test('maps each facet to its path', () => {
  expect(FACETS.map(facet => [facet.id, facet.pathId])).toEqual([
    ['emotional-control', 'anger'],
    ['self-discipline', 'discipline'],
    ['resilience', 'discipline'],
    ['calm', 'anxiety'],
    ['presence', 'anxiety'],
    ['self-worth', 'confidence'],
    ['confidence', 'confidence'],
    ['purpose', 'direction'],
  ]);
});
