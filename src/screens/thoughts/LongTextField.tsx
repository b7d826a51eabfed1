import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../../components/common/TextField';
import type { LongTextFieldName } from '../../domain/thoughtRecordForm';
import { useFieldErrorMessage } from './useFieldErrorMessage';
import type { RegisterFields } from './useScrollToField';
import type { ThoughtRecordFormApi } from './useThoughtRecordEditor';

export interface EditorFieldProps {
  form: ThoughtRecordFormApi;
  registerFields: RegisterFields;
}

interface Props extends EditorFieldProps {
  name: LongTextFieldName;
  /** Starts about three lines high instead of one. */
  isTall?: boolean;
}

export function LongTextField({
  form,
  registerFields,
  name,
  isTall = false,
}: Props): ReactNode {
  const { t } = useTranslation('thoughts');
  const getErrorMessage = useFieldErrorMessage();
  return (
    <View ref={registerFields(name)} collapsable={false}>
      <form.Field name={name}>
        {({ state, handleChange }) => (
          <TextField
            label={t(`labels.${name}`)}
            hint={t(`hints.${name}`)}
            placeholder={t(`placeholders.${name}`)}
            value={state.value}
            onChangeText={handleChange}
            error={
              state.meta.isValid
                ? undefined
                : getErrorMessage(name, form.state.values)
            }
            style={isTall && styles.tall}
          />
        )}
      </form.Field>
    </View>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 88 },
});
