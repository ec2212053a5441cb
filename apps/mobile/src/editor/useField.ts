import type { Changes, ItemForm } from '@tuckbox/core/editor/form';
import { OLDEST_CARD_YEARS, type Problem } from '@tuckbox/core/editor/problems';
import { MAX_LEAD_DAYS, TEXT_LIMITS } from '@tuckbox/core/items/item';
import { type RefCallBack, useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

const LIMITS: Partial<Record<keyof ItemForm, number>> = TEXT_LIMITS;

interface BoundField<Value> {
  readonly value: Value;
  readonly set: (value: Value) => void;
  /** Registers what takes the focus when this field stops a save. */
  readonly attach: RefCallBack;
  readonly error: string | undefined;
}

export function useField<Name extends keyof ItemForm>(name: Name): BoundField<ItemForm[Name]> {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ItemForm>({ name });
  const problem = fieldState.error?.type as Problem | undefined;
  const numbers = { limit: LIMITS[name], years: OLDEST_CARD_YEARS, days: MAX_LEAD_DAYS };
  return {
    value: field.value as ItemForm[Name],
    set: field.onChange,
    attach: field.ref,
    error: problem && t(`problems.${problem}`, numbers),
  };
}

/** Something worked out from the whole form. The caller renders again only when it changes. */
export function useDerived<T>(compute: (form: ItemForm) => T): T {
  return useWatch({ compute });
}

/** Changes several fields at once. */
export function useFill(): (fields: Changes) => void {
  const { setValue } = useFormContext<ItemForm>();
  return (fields) => {
    for (const [name, value] of Object.entries(fields)) setValue(name as keyof ItemForm, value);
  };
}
