import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TitleHeader } from '../../components/common/TitleHeader';
import type { TabScreenProps } from '../../navigation/routes';
import { DistortionLibrary } from '../distortions/DistortionLibrary';
import { ThoughtRecordList } from './ThoughtRecordList';

const SECTIONS = ['records', 'distortions'] as const;

export function ThoughtsScreen({
  navigation,
  route,
}: TabScreenProps<'Thoughts'>): ReactNode {
  const { t } = useTranslation('thoughts');
  const section = route.params?.section ?? 'records';
  return (
    <Screen
      header={
        <>
          <TitleHeader overline={t('overline')} title={t('title')}>
            <IconButton
              icon="add"
              label={t('newRecord')}
              onPress={() => navigation.navigate('ThoughtRecordEditor')}
            />
          </TitleHeader>
          <SegmentedControl
            options={SECTIONS.map(value => ({
              value,
              label: t(`sections.${value}`),
            }))}
            value={section}
            onChange={value => navigation.setParams({ section: value })}
          />
        </>
      }
    >
      {section === 'records' ? <ThoughtRecordList /> : <DistortionLibrary />}
    </Screen>
  );
}
