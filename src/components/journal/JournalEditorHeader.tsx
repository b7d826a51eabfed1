import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/localDate';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useIsCompact } from '../../hooks/useIsCompact';
import { layoutStyles } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { NavigationHeader } from '../common/NavigationHeader';

interface Props {
  date: LocalDate;
  onSave: () => void;
  /** `null` for a new entry. */
  onDelete: (() => void) | null;
}

// At 200% the three buttons leave too little width for the date.
const MAX_DATE_SCALE = 1.3;

export function JournalEditorHeader({
  date,
  onSave,
  onDelete,
}: Props): ReactNode {
  const { t } = useTranslation('journal');
  const { formatCalendarDate } = useDateLabels();
  const isDateShort = useIsCompact() || onDelete !== null;
  return (
    <NavigationHeader dismissIcon="close">
      <AppText
        role="heading"
        variant="overline"
        tone="secondary"
        isCentered
        testID="fixed-size-text"
        maxFontSizeMultiplier={MAX_DATE_SCALE}
        style={layoutStyles.fill}
      >
        {formatCalendarDate(
          date,
          isDateShort ? 'shortDayMonth' : 'weekdayDayMonth'
        )}
      </AppText>
      {onDelete && (
        <IconButton
          icon="trash-outline"
          label={t('editor.delete')}
          onPress={onDelete}
        />
      )}
      <Button label={t('editor.save')} isSmall onPress={onSave} />
    </NavigationHeader>
  );
}
