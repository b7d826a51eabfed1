import type { ReactNode } from 'react';

import type { TimePickerProps } from '../../src/services/types';
import { RADII, SPACING } from '../../src/theme/layout';
import { TYPOGRAPHY } from '../../src/theme/typography';
import { useTheme } from '../../src/theme/useTheme';

export function BrowserTimePicker({
  time,
  label,
  onChange,
  onClose,
}: TimePickerProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={time}
      autoFocus
      onChange={({ target }) => target.value && onChange(target.value)}
      onKeyDown={({ key }) => key === 'Enter' && onClose()}
      style={{
        marginBlock: SPACING.xs,
        padding: SPACING.md,
        border: 0,
        borderRadius: RADII.field,
        background: colors.input,
        color: colors.text,
        colorScheme,
        fontFamily: TYPOGRAPHY.bodySemibold.fontFamily,
        fontSize: TYPOGRAPHY.reading.fontSize,
      }}
    />
  );
}
