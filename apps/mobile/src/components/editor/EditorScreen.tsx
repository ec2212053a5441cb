import type { ItemForm } from '@tuckbox/core/editor/form';
import { kindsLeftOut } from '@tuckbox/core/editor/read';
import type { FaultCode } from '@tuckbox/core/faults';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { loadSubject, type Subject, useEditor } from '../../editor/useEditor';
import { useLeaveGuard } from '../../editor/useLeaveGuard';
import { buzz } from '../../feedback/buzz';
import { notify } from '../../feedback/notify';
import { NOTHING_TO_HIDE, useReveal } from '../../items/useReveal';
import { useGo } from '../../session/useGo';
import { useLoaded } from '../../session/useLoaded';
import { Button } from '../kit/Button';
import { useAsk } from '../kit/Dialog';
import { FaultNotice } from '../kit/Notice';
import { Screen } from '../kit/Screen';
import { useReauthenticate } from '../lock/Reauthenticate';
import { LoadedView } from '../shell/LoadedView';
import { EditorFields } from './EditorFields';
import { useAskToDiscard } from './useAskToDiscard';

function Editor({ subject }: { readonly subject: Subject }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const ask = useAsk();
  const reauthenticate = useReauthenticate();
  const { form, stored, guarded, save } = useEditor(subject);
  const secrets = useReveal(subject.itemId, () => reauthenticate(t('editor.revealToEdit')));
  const [fault, setFault] = useState<FaultCode>();
  useLeaveGuard(useAskToDiscard(t('editor.keepEditing')));

  async function submit(values: ItemForm): Promise<void> {
    for (const kind of kindsLeftOut(values)) {
      const question = { title: t('editor.dropTitle'), body: t(`editor.drop.${kind}`) };
      if (!(await ask({ ...question, yes: t('editor.dropAction') }))) return;
    }
    const result = await save(values);
    if (!result.ok) {
      buzz('error');
      setFault(result.fault);
      return;
    }
    notify(t('editor.saved'));
    go.back();
  }

  const footer = (
    <>
      <FaultNotice fault={fault} />
      <Button
        label={t('editor.save')}
        onPress={() => form.handleSubmit(submit, () => buzz('error'))()}
      />
    </>
  );
  return (
    <Screen
      title={t(stored ? 'editor.editTitle' : 'editor.newTitle')}
      onBack={go.back}
      footer={footer}
      ruled>
      <FormProvider {...form}>
        <EditorFields stored={stored} secrets={guarded ? secrets : NOTHING_TO_HIDE} />
      </FormProvider>
    </Screen>
  );
}

export function EditorScreen(): ReactNode {
  return (
    <LoadedView loaded={useLoaded(loadSubject, { once: true })}>
      {(subject) => <Editor subject={subject} />}
    </LoadedView>
  );
}
