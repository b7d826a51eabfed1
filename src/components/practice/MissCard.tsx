import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findDifference, getDistortion } from '../../content/distortions';
import type { DistortionId } from '../../domain/distortion';
import type { PracticeMiss } from '../../domain/practiceSummary';
import { DistortionLinkCard } from '../distortions/DistortionLinkCard';

interface Props {
  miss: PracticeMiss;
  onOpen: (distortionId: DistortionId) => void;
}

export function MissCard({
  miss: { distortionId, correctAnswerId, answerId },
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation('practice');
  const distortion = getDistortion(distortionId);
  const { summary, question } = distortion;
  const description =
    correctAnswerId === 'undistorted'
      ? t('summary.undistortedReview')
      : (findDifference(correctAnswerId, answerId) ??
        t('summary.distortedReview', { summary, question }));
  return (
    <DistortionLinkCard
      distortion={distortion}
      overline={t('summary.review')}
      description={description}
      onPress={() => onOpen(distortionId)}
    />
  );
}
