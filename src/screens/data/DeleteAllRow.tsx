import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { DeleteAllSheet } from '../../components/data/DeleteAllSheet';
import { useDeleteAllData } from './useDeleteAllData';

export function DeleteAllRow(): ReactNode {
  const { t } = useTranslation('data');
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAllData = useDeleteAllData();

  return (
    <>
      <ListRow
        title={t('deleteAll.title')}
        leading={<IconTile icon="trash" accent="red" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteAllSheet
          onConfirm={deleteAllData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
