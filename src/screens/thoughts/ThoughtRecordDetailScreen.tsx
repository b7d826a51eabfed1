import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { PendingScreen } from '../../components/common/PendingScreen';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { DeleteRecordButton } from '../../components/thoughts/DeleteRecordButton';
import { EvidenceCard } from '../../components/thoughts/EvidenceCard';
import { IntensityCard } from '../../components/thoughts/IntensityCard';
import { ReframeCard } from '../../components/thoughts/ReframeCard';
import { SituationHeading } from '../../components/thoughts/SituationHeading';
import type { StackScreenProps } from '../../navigation/routes';
import {
  useDeleteThoughtRecordMutation,
  useGetThoughtRecordQuery,
} from '../../store/thoughtRecordsApi';
import { layoutStyles } from '../../theme/layout';
import { MissingRecordScreen } from './MissingRecordScreen';

/** Shows a complete record. A draft opens in the editor instead. */
export function ThoughtRecordDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ThoughtRecordDetail'>): ReactNode {
  const { recordId } = route.params;
  const { t } = useTranslation('thoughts');
  const [deleteThoughtRecord] = useDeleteThoughtRecordMutation();
  const query = useGetThoughtRecordQuery(recordId);
  const record = query.currentData;

  function openEditor(): void {
    navigation.navigate('ThoughtRecordEditor', { recordId });
  }

  async function deleteRecord(): Promise<void> {
    await deleteThoughtRecord(recordId).unwrap();
    navigation.goBack();
  }

  if (query.isError || record === undefined) {
    return <PendingScreen query={query} />;
  }
  if (record === null) return <MissingRecordScreen />;
  return (
    <Screen
      header={
        <NavigationHeader>
          <View style={layoutStyles.fill} />
          <IconButton
            icon="create-outline"
            label={t('detail.edit')}
            onPress={openEditor}
          />
          <DeleteRecordButton onDelete={deleteRecord} />
        </NavigationHeader>
      }
    >
      <ScreenScrollView>
        <SituationHeading record={record} />
        <ReframeCard
          record={record}
          onOpenDistortion={distortionId =>
            navigation.navigate('Distortion', { distortionId })
          }
        />
        <IntensityCard emotions={record.emotions} />
        <EvidenceCard record={record} />
      </ScreenScrollView>
    </Screen>
  );
}
