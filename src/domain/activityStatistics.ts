import {
  DISTORTION_IDS,
  type DistortionCounts,
  type DistortionId,
} from './distortion';

const TOP_DISTORTION_COUNT = 3;

export interface ThoughtRecordStatistics {
  completeCount: number;
  draftCount: number;
  /** The mean of `after - before` over the re-rated emotions of complete records, or `null` without any. */
  meanIntensityChange: number | null;
}

interface RankedDistortion {
  distortionId: DistortionId;
  count: number;
}

/** Returns the most frequent distortions. Ties follow the order of the library. */
export function rankDistortions({
  countsById,
}: DistortionCounts): RankedDistortion[] {
  return DISTORTION_IDS.map(id => ({
    distortionId: id,
    count: countsById[id],
  }))
    .filter(({ count }) => count > 0)
    .sort(
      (a, b) =>
        b.count - a.count ||
        DISTORTION_IDS.indexOf(a.distortionId) -
          DISTORTION_IDS.indexOf(b.distortionId)
    )
    .slice(0, TOP_DISTORTION_COUNT);
}
