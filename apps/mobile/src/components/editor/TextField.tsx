import type { TextField as LimitedField } from '@tuckbox/core/items/item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useField } from '../../editor/useField';
import { Field, type FieldProps } from '../kit/Field';

type TypedField =
  Exclude<LimitedField, 'barcodeValue'> | 'cardNumber' | 'cardExpiry' | 'cvv' | 'leadDays';

interface Props extends Omit<FieldProps, 'label'> {
  readonly name: TypedField;
  readonly optional?: boolean;
  /** Respells the text when the owner leaves the field. */
  readonly tidy?: (typed: string) => string;
}

/** It has no maximum length, which would cut a paste short unseen: too much gets an error instead. */
export function TextField({ name, optional, tidy, onChangeText, ...input }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, set, attach, error } = useField(name);
  return (
    <Field
      ref={attach}
      label={t(`fields.${name}`)}
      placeholder={optional ? t('editor.optional') : undefined}
      value={value}
      error={error}
      onChangeText={(text) => {
        set(text);
        onChangeText?.(text);
      }}
      onBlur={() => tidy && tidy(value) !== value && set(tidy(value))}
      {...input}
    />
  );
}
