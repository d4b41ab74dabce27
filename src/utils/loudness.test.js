import { getMatchedVolume } from './loudness';

const versions = [{ loudnessLufs: -8 }, { loudnessLufs: -14 }, { loudnessLufs: null }];

test('halves the volume of a version that is 6 LU louder than the quietest', () => {
  expect(getMatchedVolume(versions[0], versions)).toBeCloseTo(0.5);
});

test('leaves the quietest version at full volume', () => {
  expect(getMatchedVolume(versions[1], versions)).toBe(1);
});

test('leaves an unmeasured version at full volume', () => {
  expect(getMatchedVolume(versions[2], versions)).toBe(1);
});
