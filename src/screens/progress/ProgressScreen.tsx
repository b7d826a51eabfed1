import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TitleHeader } from '../../components/common/TitleHeader';
import type { TabScreenProps } from '../../navigation/routes';
import { MoodCheckInSheet, type CheckInParams } from '../mood/MoodCheckInSheet';
import { MoodSection } from '../mood/MoodSection';
import { ActivitySection } from './ActivitySection';

const SECTIONS = ['activity', 'mood'] as const;

export function ProgressScreen({
  navigation,
  route,
}: TabScreenProps<'Progress'>): ReactNode {
  const { t } = useTranslation('progress');
  const [sheetParams, setSheetParams] = useState<CheckInParams | null>(null);
  const selectedSection = route.params?.section ?? 'activity';
  return (
    <Screen
      header={
        <>
          <TitleHeader overline={t('overline')} title={t('title')}>
            {selectedSection === 'mood' && (
              <IconButton
                icon="add"
                label={t('newCheckIn')}
                onPress={() => setSheetParams({})}
              />
            )}
          </TitleHeader>
          <SegmentedControl
            options={SECTIONS.map(value => ({
              value,
              label: t(`sections.${value}`),
            }))}
            value={selectedSection}
            onChange={section => navigation.setParams({ section })}
          />
        </>
      }
    >
      {selectedSection === 'mood' ? (
        <MoodSection onOpenCheckIn={setSheetParams} />
      ) : (
        <ActivitySection />
      )}
      {sheetParams && (
        <MoodCheckInSheet
          params={sheetParams}
          onClose={() => setSheetParams(null)}
        />
      )}
    </Screen>
  );
}
